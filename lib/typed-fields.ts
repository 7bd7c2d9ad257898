import { compact, readTypedWon } from '@sro/domain';
import { z } from 'zod';

function readWhole(text: string): number | null {
  const digits = /^(\d{1,15})(?:분|min|m)?$/.exec(compact(text).replace(/,(?=\d{3})/g, ''))?.[1];
  return digits === undefined ? null : Number(digits);
}

function typed(read: (text: string) => number | null, problem: string, rule: z.ZodType<number, number>) {
  return z
    .string()
    .transform((text, context) => {
      const value = read(text);
      if (value === null) context.addIssue(text.trim() ? problem : 'required');
      return value ?? z.NEVER;
    })
    .pipe(rule);
}

/** A form field whose text is a whole number that `rule` then checks. */
export function typedWhole(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return typed(readWhole, 'bad_number', rule);
}

/** A form field whose text is an amount, such as `120,000` or `120000원`. */
export function typedWon(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return typed(readTypedWon, 'bad_amount', rule);
}
