import { billOf, formatWon } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Fact, FormField } from '@/components/ui';
import { overrideForm } from '@/lib/board/forms';
import { overrideStay } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useLive } from '@/lib/store';
import { StepSheet, type StayStepProps } from './step-sheet';

export function OverrideSheet({ stay, name, onClose, onDone }: StayStepProps): ReactNode {
  const { t } = useTranslation();
  const computed = useLive((_, now) => billOf(stay, now).computed);
  // An override that arrives while this is open refuses the first save; the second knowingly replaces it.
  const [seen, setSeen] = useState(stay);
  const { control, handleSubmit, formState, watch, setFocus } = useZodForm(overrideForm, {
    amount: stay.overrideAmount?.toLocaleString('en') ?? '',
    reason: stay.overrideReason ?? '',
  });
  const { submit, problem } = useSheetPlan(onDone);
  const send = (override: Parameters<typeof overrideStay>[2]) => {
    setSeen(stay);
    return submit((planner) => overrideStay(planner, seen, override));
  };
  const save = handleSubmit(send);
  const hasReason = overrideForm.shape.reason.safeParse(watch('reason')).success;

  return (
    <StepSheet
      title={t('board.stay.override')}
      subtitle={name}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={
        <>
          <Button label={t('common.save')} disabled={!hasReason} onPress={save} />
          {stay.overrideAmount !== null && (
            <Button
              variant="quiet"
              label={t('board.stay.removeOverride')}
              onPress={() => send({ amount: null })}
            />
          )}
        </>
      }
    >
      <Fact label={t('board.stay.byRate')} value={formatWon(computed)} />
      {stay.overrideAmount !== null && (
        <Fact label={t('board.fixed')} value={formatWon(stay.overrideAmount)} />
      )}
      <FormField
        control={control}
        name="amount"
        label={t('board.stay.amount')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmit={() => setFocus('reason')}
      />
      <FormField
        control={control}
        name="reason"
        label={t('board.stay.reason')}
        hint={t('board.stay.reasonHint')}
        onSubmit={save}
      />
    </StepSheet>
  );
}
