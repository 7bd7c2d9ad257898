import { REFUSALS, type Refusal, type RefusalCode, type RefusalParams } from '@sro/domain';
import { ApiError } from '@/lib/api';
import { i18n, t } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';

type Explained = Pick<Refusal, 'reason'> & { code: string; params?: RefusalParams };

/** A refusal in the user's language. One that this version of the app cannot word keeps the server's sentence. */
export function refusalText({ code, reason, params = {} }: Explained): string {
  if (code === 'unreachable') return t('sync.unreachable');
  if (!Object.hasOwn(REFUSALS, code)) return reason;
  const needed = REFUSALS[code as RefusalCode].match(/(?<=\{\{)\w+/g) ?? [];
  if (needed.some((name) => params[name] === undefined)) return reason;
  const date = params.date && dateLabel(String(params.date), i18n.language);
  const translate = t as (key: string, options: object) => string;
  return translate(`refusals.${code}`, { replace: { ...params, date } });
}

/** Whatever a call rejected with, as a sentence. */
export function errorText(error: unknown): string {
  return error instanceof ApiError ? refusalText(error) : t('common.failed');
}
