import { sameName } from '@sro/domain';
import type { z } from 'zod';
import { t } from '@/lib/i18n';

/** A name field that also refuses the names in use, so that the form says so before anything is sent. */
export function freeName(field: z.ZodString, taken: readonly string[]): z.ZodString {
  return field.refine((name) => !taken.some((other) => sameName(other, name)), {
    error: ({ input }) => t('settings.nameTaken', { name: String(input) }),
  });
}
