import { intent, reasonField, type BusinessDate } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormField, Notice, Sheet } from '@/components/ui';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { refusalText, useStore } from '@/lib/store';
import { showToast } from '@/lib/toast';

const schema = z.object({ reason: reasonField });

export function ReopenSheet({ date, onClose }: { date: BusinessDate; onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation();
  const { newId, attempt } = useStore();
  const { control, handleSubmit, formState } = useZodForm(schema, { reason: '' });
  const [failure, setFailure] = useState<string | null>(null);

  const submit = handleSubmit(async ({ reason }) => {
    const result = await attempt(intent('day_closes', 'reopen', { id: newId(), businessDate: date, reason }));
    if (!result.ok) return setFailure(refusalText(result.refusal));
    showToast({ text: t('settlement.reopen.done', { date: dateLabel(date, i18n.language) }) });
    onClose();
  });

  return (
    <Sheet
      title={t('settlement.reopen.open')}
      subtitle={dateLabel(date, i18n.language, 'full')}
      dirty={formState.isDirty}
      onClose={onClose}
      testID="reopen-sheet"
      footer={
        <Button
          variant="danger"
          label={t('settlement.reopen.open')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        autoFocus
        control={control}
        name="reason"
        label={t('settlement.reopen.reason')}
        hint={t('settlement.reopen.hint')}
        onSubmit={submit}
      />
      {failure && <Notice tone="crimson" text={failure} />}
    </Sheet>
  );
}
