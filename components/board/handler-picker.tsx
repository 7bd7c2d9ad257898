import type { ReactNode } from 'react';
import { Choice } from '@/components/ui';
import { handlersOf } from '@/lib/board/people';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

interface HandlerPickerProps {
  /** A membership id, or null for no handler. */
  value: string | null;
  onChange(value: string | null): void;
}

export function HandlerPicker({ value, onChange }: HandlerPickerProps): ReactNode {
  const { t } = useTranslation();
  const handlers = useRows((rows) =>
    handlersOf(rows, value).map(({ id, displayName }) => ({ value: id, label: displayName })),
  );
  const options = [...handlers, { value: null, label: t('common.none') }];
  return (
    <Choice<string | null>
      label={t('board.party.handler')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
