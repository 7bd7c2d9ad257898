import { isDayClosed, isManager, refusal, windowAt } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { partyText } from '@/lib/board/arithmetic';
import { latestFirst, sessionShownIn } from '@/lib/board/cards';
import { checkOutRoom, readyRoom } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { refusalText, useLive, useStore } from '@/lib/store';
import { PartyActions } from './party-actions';
import { PartyBill } from './party-bill';
import { PartyList } from './party-list';
import { RecordPartySheet } from './record-party-sheet';
import { StepSheet } from './step-sheet';

/** A room's party with its bill, and the parties before it. */
export function RoomSheet({ roomId, onClose }: { roomId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { me, rows } = useStore();
  const { submit, problem } = useSheetPlan(onClose);
  const [recording, setRecording] = useState(false);
  // The sheet stays with the party that it opened on, so a button never acts on guests who came since.
  const [openedId] = useState(() => {
    const opened = rows().get('rooms', roomId);
    return opened && sessionShownIn(rows(), opened)?.id;
  });
  const [pickedId, setPickedId] = useState(openedId);
  const { room, session, facts, closed, others } = useLive((held, now) => {
    const { firstDay } = windowAt(held, now);
    const parties = latestFirst(held.held('room_sessions', 'roomId', roomId));
    // A picked party can be voided, as a recorded one is by Undo.
    const shown = parties.find(({ id }) => id === pickedId) ?? parties.find(({ id }) => id === openedId);
    return {
      room: held.get('rooms', roomId),
      session: shown,
      facts: partyText(held, shown?.id),
      closed: shown !== undefined && isDayClosed(held, shown.businessDate),
      others: parties
        .filter((party) => party !== shown && (party.checkOutAt === null || party.businessDate >= firstDay))
        .map(({ id }) => id),
    };
  });
  if (!room) return null;

  const canWrite = isManager(me.role);
  const checkOut = session?.checkOutAt === null && (
    <Button
      icon="log-out"
      label={t('board.party.checkOutRoom')}
      onPress={() => submit((planner) => checkOutRoom(planner, session))}
    />
  );
  const ready = room.status === 'cleaning' && (
    <Button label={t('board.ready')} onPress={() => submit(() => readyRoom(room))} />
  );
  const showRecorded = (id: string) => {
    setRecording(false);
    setPickedId(id);
  };

  return (
    <StepSheet
      testID="room-sheet"
      title={t('board.room', { room: room.label })}
      subtitle={facts ?? t(`board.status.${room.status}`)}
      onClose={onClose}
      problem={problem}
      footer={canWrite && (checkOut || ready)}
    >
      {session ? (
        <PartyBill sessionId={session.id} />
      ) : (
        <Notice
          tone="navy"
          text={t(
            room.status === 'occupied' && !canWrite ? 'board.party.notYours' : 'board.party.nobodyHere',
          )}
        />
      )}
      {session && canWrite && closed && (
        <Notice icon="lock" text={refusalText(refusal('day_closed', { date: session.businessDate }))} />
      )}
      {session && canWrite && !closed && (
        <PartyActions key={session.id} room={room} session={session} submit={submit} onGone={onClose} />
      )}
      {others.length > 0 && (
        <PartyList title={t('board.party.others')} sessionIds={others} onPick={setPickedId} />
      )}
      {canWrite && (
        <Button
          variant="quiet"
          compact
          icon="plus"
          label={t('board.party.record')}
          onPress={() => setRecording(true)}
        />
      )}
      {recording && (
        <RecordPartySheet room={room} onClose={() => setRecording(false)} onDone={showRecorded} />
      )}
    </StepSheet>
  );
}
