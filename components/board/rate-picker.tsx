import { compareNames, formatWon, type RateTable } from '@sro/domain';
import type { ReactNode } from 'react';
import { Choice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

/** The rates on offer. One that was picked stays among them, even if it has been replaced since. */
export function useRates(picked: string | null): RateTable[] {
  return useRows((rows) =>
    rows
      .all('rate_tables')
      .filter(({ id, active }) => active || id === picked)
      .sort((a, b) => compareNames(a.name, b.name)),
  );
}

interface RatePickerProps {
  /** Null is each person's usual rate: their team's, else the store's. */
  value: string | null;
  onChange(value: string | null): void;
}

/** Shown only where the store has several rates. */
export function RatePicker({ value, onChange }: RatePickerProps): ReactNode {
  const { t } = useTranslation();
  const rates = useRates(value);
  if (rates.length < 2) return null;

  const options = [
    { value: null, label: t('board.rate.usual') },
    ...rates.map(({ id, name, pricePerBlock, blockMinutes }) => ({
      value: id,
      label: name,
      detail: t('board.rate.terms', { price: formatWon(pricePerBlock), minutes: blockMinutes }),
    })),
  ];
  return (
    <Choice<string | null>
      label={t('board.rate.label')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
