import { formatClock, type RoomSession } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { partyForm, partyInput } from '@/lib/board/forms';
import { editParty } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { PartyFields } from './party-fields';
import { StepSheet, type StepProps } from './step-sheet';

export function EditPartySheet({
  session,
  onClose,
  onDone,
}: StepProps & { session: RoomSession }): ReactNode {
  const { t } = useTranslation();
  const { store } = useStore();
  const [shown] = useState(session);
  const { control, handleSubmit, formState } = useZodForm(
    partyForm(store.timezone, shown.checkInAt, false),
    partyInput(shown, formatClock(shown.checkInAt, store.timezone)),
  );
  const { submit, problem } = useSheetPlan(onDone);
  const save = handleSubmit((party) => submit((planner) => editParty(planner, shown, party)));

  return (
    <StepSheet
      title={t('board.party.edit')}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <PartyFields control={control} onSubmit={save} />
    </StepSheet>
  );
}
