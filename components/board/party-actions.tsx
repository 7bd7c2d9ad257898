import { formatWon, staysIn, totalOf, type Room, type RoomSession } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { moveParty, resumeRoom, voidRoom } from '@/lib/board/plans';
import { useSheetPlan, type Planning } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { useLive, useStore } from '@/lib/store';
import { ActionTiles } from './action-tiles';
import { EditPartySheet } from './edit-party-sheet';
import { RecordStaySheet } from './record-stay-sheet';
import { RoomPicker } from './room-picker';
import { StepSheet, type StepProps } from './step-sheet';
import { VoidSheet } from './void-sheet';

type PartyStepProps = StepProps & { session: RoomSession };

const FREE: Room['status'][] = ['empty'];

function MovePartySheet({ session, onClose, onDone }: PartyStepProps) {
  const { t } = useTranslation();
  const { submit, problem } = useSheetPlan(onDone);
  return (
    <StepSheet title={t('board.party.move')} onClose={onClose} problem={problem}>
      <Notice tone="navy" text={t('board.party.moveHint')} />
      <RoomPicker statuses={FREE} onPick={(room) => submit((planner) => moveParty(planner, session, room))} />
    </StepSheet>
  );
}

function VoidPartySheet({ session, ...step }: PartyStepProps) {
  const { t } = useTranslation();
  const { rows } = useStore();
  const [stayIds] = useState(() => staysIn(rows(), session.id).map(({ id }) => id));
  const amount = useLive((held, now) => formatWon(totalOf(staysIn(held, session.id), now)));
  return (
    <VoidSheet
      title={t('board.party.void')}
      warning={t('board.party.voidHint', { amount })}
      plan={(planner, reason) => voidRoom(planner, session, stayIds, reason)}
      {...step}
    />
  );
}

interface PartyActionsProps {
  room: Room;
  session: RoomSession;
  submit(planning: Planning): unknown;
  /** The party has left this room's sheet: it moved, or was voided. */
  onGone(): void;
}

export function PartyActions({ room, session, submit, onGone }: PartyActionsProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'edit' | 'move' | 'record' | 'void'>();
  const back = () => setStep(undefined);
  const inside = session.checkOutAt === null;
  const resumable = !inside && room.status !== 'occupied' && room.sessionId === session.id;
  const resume = () => submit((planner) => resumeRoom(planner, session));

  return (
    <>
      <ActionTiles
        actions={[
          { icon: 'edit-3', label: t('board.party.edit'), run: () => setStep('edit') },
          inside && { icon: 'arrow-right-circle', label: t('board.party.move'), run: () => setStep('move') },
          resumable && { icon: 'rotate-ccw', label: t('board.party.resume'), run: resume },
          { icon: 'user-plus', label: t('board.stay.record'), run: () => setStep('record') },
          { icon: 'slash', label: t('board.party.void'), run: () => setStep('void'), danger: true },
        ]}
      />
      {step === 'edit' && <EditPartySheet session={session} onClose={back} onDone={back} />}
      {step === 'record' && <RecordStaySheet session={session} onClose={back} onDone={back} />}
      {step === 'move' && <MovePartySheet session={session} onClose={back} onDone={onGone} />}
      {step === 'void' && <VoidPartySheet session={session} onClose={back} onDone={onGone} />}
    </>
  );
}
