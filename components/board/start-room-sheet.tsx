import { formatClock, queueOrder, toInstant } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, Notice } from '@/components/ui';
import { partyForm, partyInput } from '@/lib/board/forms';
import { namesOf } from '@/lib/board/people';
import { placePeople, startRoom, type Joining } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { PartyFields } from './party-fields';
import { RatePicker } from './rate-picker';
import { StepSheet } from './step-sheet';

const NOBODY: readonly string[] = [];
const PARTIES_OFFERED = 3;

interface StartRoomSheetProps {
  roomId: string;
  /** Waiting people who go in with the party, and the rate picked for them. */
  staffProfileIds?: readonly string[];
  rateTableId?: string | null;
  /** In their place: somebody who comes to the room in another way, such as a move. */
  joining?: { names: string; plan: Joining };
  queueEntryId?: string;
  onClose(): void;
  /** Called in place of `onClose` once the room has started. */
  onDone?(): void;
  children?: ReactNode;
}

export function StartRoomSheet(props: StartRoomSheetProps): ReactNode {
  const { roomId, staffProfileIds = NOBODY, joining, onClose, onDone, children } = props;
  const { t } = useTranslation();
  const { store, rows, now } = useStore();
  const [openedAt] = useState(() => toInstant(now()));
  const [queueEntryId, setQueueEntryId] = useState(props.queueEntryId ?? null);
  const [rateTableId, setRateTableId] = useState(props.rateTableId ?? null);
  const { room, placed, parties } = useRows((held) => {
    const first = queueOrder(held.held('queue_entries', 'status', 'waiting')).slice(0, PARTIES_OFFERED);
    const chosen = held.get('queue_entries', queueEntryId);
    return {
      room: held.get('rooms', roomId),
      placed: namesOf(held, staffProfileIds),
      parties: chosen && !first.some(({ id }) => id === chosen.id) ? [...first, chosen] : first,
    };
  });
  const { control, handleSubmit, formState, setValue } = useZodForm(
    partyForm(store.timezone, openedAt, true),
    partyInput(rows().get('queue_entries', props.queueEntryId), formatClock(openedAt, store.timezone)),
  );
  const { submit, problem } = useSheetPlan(onDone ?? onClose);
  if (!room) return null;

  const placing = staffProfileIds.length > 0;
  const place: Joining = (planner, to) => placePeople(planner, staffProfileIds, to, rateTableId);
  const join = placing ? place : joining?.plan;
  const names = placing ? placed : joining?.names;
  const save = handleSubmit((party) =>
    submit((planner) => startRoom(planner, room, { ...party, queueEntryId }, join)),
  );
  const chooseParty = (id: string | null) => {
    const { headcount, handlerMembershipId } = partyInput(parties.find((party) => party.id === id));
    setQueueEntryId(id);
    setValue('headcount', headcount);
    setValue('handlerMembershipId', handlerMembershipId);
  };

  return (
    <StepSheet
      testID="start-room-sheet"
      title={t('board.party.startTitle', { room: room.label })}
      subtitle={names && t('board.party.with', { names })}
      onClose={onClose}
      dirty={formState.isDirty}
      problem={problem}
      footer={<Button label={t('board.startRoom')} onPress={save} />}
    >
      {room.status === 'cleaning' && <Notice text={t('board.party.stillCleaning')} />}
      {parties.length > 0 && (
        <Choice<string | null>
          label={t('board.party.fromQueue')}
          options={[
            { value: null, label: t('board.party.walkIn') },
            ...parties.map(({ id, partyName }) => ({ value: id, label: partyName })),
          ]}
          value={queueEntryId}
          onChange={chooseParty}
        />
      )}
      <PartyFields control={control} onSubmit={save} />
      {placing && <RatePicker value={rateTableId} onChange={setRateTableId} />}
      {children}
    </StepSheet>
  );
}
