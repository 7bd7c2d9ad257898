import { roomLabelOf } from '@sro/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { latestFirst } from '@/lib/board/cards';
import { correctRoom, type Joining } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { DestinationPicker } from './destination-picker';
import { PartyList } from './party-list';
import { StepSheet, type StayStepProps } from './step-sheet';

/** A running stay goes to a room as it is now; a finished one to any party that was there at the time. */
export function WrongRoomSheet({ stay, name, onClose, onDone }: StayStepProps): ReactNode {
  const { t } = useTranslation();
  const { submit, problem } = useSheetPlan(onDone);
  const roomId = useRows((rows) => rows.get('room_sessions', stay.sessionId)?.roomId);
  const parties = useRows((rows) =>
    latestFirst(stay.endAt ? rows.held('room_sessions', 'businessDate', stay.businessDate) : [])
      .filter(({ id, checkOutAt }) => id !== stay.sessionId && (checkOutAt ?? stay.startAt) >= stay.startAt)
      .map(({ id }) => id),
  );
  const plan: Joining = (planner, destination) => correctRoom(planner, stay, destination);
  const pickParty = (sessionId: string) =>
    submit((planner) => plan(planner, { sessionId, room: roomLabelOf(planner.rows, sessionId) }));

  return (
    <StepSheet title={t('board.stay.wrongRoom')} subtitle={name} onClose={onClose} problem={problem}>
      <Notice tone="navy" text={t('board.stay.wrongRoomHint', { name })} />
      {stay.endAt === null ? (
        <DestinationPicker names={name} exceptId={roomId} plan={plan} submit={submit} onDone={onDone} />
      ) : parties.length > 0 ? (
        <PartyList title={t('board.picker.otherParties')} sessionIds={parties} onPick={pickParty} />
      ) : (
        <Notice text={t('board.picker.none')} />
      )}
    </StepSheet>
  );
}
