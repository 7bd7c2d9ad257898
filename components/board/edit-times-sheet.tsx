import { formatWon } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Fact, FormTimeField, Notice } from '@/components/ui';
import { chargeText } from '@/lib/board/arithmetic';
import { timesForm, timesShown } from '@/lib/board/forms';
import { editTimes } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { hasMouse } from '@/lib/platform/desktop';
import { useLive, useStore } from '@/lib/store';
import { SideBySide } from './side-by-side';
import { StepSheet, type StayStepProps } from './step-sheet';

export function EditTimesSheet({ stay, name, onClose, onDone }: StayStepProps): ReactNode {
  const { t } = useTranslation();
  const { store, rows } = useStore();
  const [shown] = useState(() => timesShown(stay, store.timezone));
  const schema = timesForm(rows(), stay, shown);
  const { control, handleSubmit, formState, watch } = useZodForm(schema, shown);
  const { submit, problem } = useSheetPlan(onDone);
  const [start, end] = watch(['start', 'end']);
  const { before, after } = useLive((_, now) => {
    const typed = schema.safeParse({ start, end }).data;
    return { before: chargeText(stay, now), after: typed && chargeText({ ...stay, ...typed }, now) };
  });
  const save = handleSubmit((times) =>
    times.startAt === stay.startAt && !times.endAt
      ? onDone()
      : submit((planner) => editTimes(planner, stay, times)),
  );

  return (
    <StepSheet
      title={t('board.stay.editTimes')}
      subtitle={name}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SideBySide>
        <FormTimeField
          control={control}
          name="start"
          label={t('board.stay.start')}
          autoFocus={hasMouse}
          onSubmit={save}
        />
        <FormTimeField
          control={control}
          name="end"
          label={t('board.stay.end')}
          hint={shown.end === '' ? t('board.stay.endHint') : undefined}
          onSubmit={save}
        />
      </SideBySide>
      <Fact label={t('board.stay.before')} value={before ?? '–'} />
      <Fact label={t('board.stay.after')} value={after ?? '–'} strong testID="after-saving" />
      {stay.overrideAmount !== null && (
        <Notice text={t('board.stay.staysFixed', { amount: formatWon(stay.overrideAmount) })} />
      )}
    </StepSheet>
  );
}
