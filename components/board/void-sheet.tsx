import type { ReactNode } from 'react';
import { Button, FormField, Notice } from '@/components/ui';
import { reasonForm } from '@/lib/board/forms';
import type { Plan, Planner } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { StepSheet, type StepProps } from './step-sheet';

interface VoidSheetProps extends StepProps {
  title: string;
  warning: string;
  plan(planner: Planner, reason: string): Plan;
}

export function VoidSheet({ title, warning, plan, onClose, onDone }: VoidSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(reasonForm, { reason: '' });
  const { submit, problem } = useSheetPlan(onDone);
  const save = handleSubmit(({ reason }) => submit((planner) => plan(planner, reason)));

  return (
    <StepSheet
      title={title}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button variant="danger" label={t('board.stay.void')} onPress={save} />}
    >
      <Notice text={warning} />
      <FormField
        control={control}
        name="reason"
        label={t('board.stay.reason')}
        hint={t('board.stay.reasonHint')}
        autoFocus
        onSubmit={save}
      />
    </StepSheet>
  );
}
