import type { Room } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { partyInput, pastPartyForm } from '@/lib/board/forms';
import { recordParty } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { PartyFields } from './party-fields';
import { StepSheet } from './step-sheet';

interface RecordPartySheetProps {
  room: Room;
  onClose(): void;
  onDone(sessionId: string): void;
}

export function RecordPartySheet({ room, onClose, onDone }: RecordPartySheetProps): ReactNode {
  const { t } = useTranslation();
  const { store, now, newId } = useStore();
  const [{ id, schema }] = useState(() => ({ id: newId(), schema: pastPartyForm(store.timezone, now()) }));
  const { control, handleSubmit, formState } = useZodForm(schema, partyInput(undefined));
  const { submit, problem } = useSheetPlan(() => onDone(id));
  const save = handleSubmit((party) => submit(() => recordParty(id, room, party)));

  return (
    <StepSheet
      title={t('board.party.record')}
      subtitle={t('board.room', { room: room.label })}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Notice tone="navy" text={t('board.party.recordHint')} />
      <PartyFields control={control} withCheckOut onSubmit={save} />
    </StepSheet>
  );
}
