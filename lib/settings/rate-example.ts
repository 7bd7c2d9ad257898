import { blocksFor, priceFor, type Terms } from '@sro/domain';

export interface PriceStep {
  from: number;
  to: number;
  amount: number;
}

const CHARGED_STEPS = 3;

/** The free minutes and the first few amounts that a rate gives. */
export function priceSteps(terms: Terms): PriceStep[] {
  const steps = [{ from: 0, to: terms.graceMinutes, amount: 0 }];
  let from = terms.graceMinutes + 1;
  while (steps.length <= CHARGED_STEPS) {
    const to = blocksFor(from, terms) * terms.blockMinutes;
    steps.push({ from, to, amount: priceFor(from, terms) });
    from = to + 1;
  }
  return steps;
}
