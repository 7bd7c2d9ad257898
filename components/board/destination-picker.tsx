import type { Room } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import type { Joining } from '@/lib/board/plans';
import type { Planning } from '@/lib/board/use-plan';
import { RoomPicker } from './room-picker';
import { StartRoomSheet } from './start-room-sheet';

const OPEN_TO_PEOPLE: Room['status'][] = ['occupied', 'empty'];

interface DestinationPickerProps {
  /** Who goes in, named when an empty room has to be started for them. */
  names: string;
  plan: Joining;
  exceptId?: string;
  submit(planning: Planning): unknown;
  onDone(): void;
}

/** Picks a room for somebody. An occupied one takes them at once, and an empty one is started first. */
export function DestinationPicker({
  names,
  plan,
  exceptId,
  submit,
  onDone,
}: DestinationPickerProps): ReactNode {
  const [starting, setStarting] = useState<string>();
  const pick = ({ id, status, sessionId, label }: Room) =>
    status === 'occupied' && sessionId
      ? submit((planner) => plan(planner, { sessionId, room: label }))
      : setStarting(id);

  return (
    <>
      <RoomPicker statuses={OPEN_TO_PEOPLE} exceptId={exceptId} onPick={pick} />
      {starting && (
        <StartRoomSheet
          roomId={starting}
          joining={{ names, plan }}
          onClose={() => setStarting(undefined)}
          onDone={onDone}
        />
      )}
    </>
  );
}
