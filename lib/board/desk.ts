import { isManager } from '@sro/domain';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { afterFrame } from '@/lib/after-frame';
import { observable, type Observable } from '@/lib/observable';
import { haptic } from '@/lib/platform/haptics';
import type { StoreHandle } from '@/lib/store';
import { placePeople } from './plans';
import { runPlan } from './use-plan';
import { isWaiting } from './waiting';

export interface Picks {
  staffProfileIds: string[];
  /** Null prices each person by their own default. */
  rateTableId: string | null;
}

export type OpenSheet =
  | { kind: 'stay'; assignmentId: string }
  | { kind: 'room'; roomId: string }
  | ({ kind: 'start'; roomId: string; queueEntryId?: string } & Picks);

const NO_PICKS: Picks = { staffProfileIds: [], rateTableId: null };

/** What the person at the board has in hand. It lives outside React, so a pick redraws only what shows it. */
export interface Desk {
  canWrite: boolean;
  picks: Observable<Picks>;
  sheet: Observable<OpenSheet | null>;
  toggle(staffProfileId: string): void;
  pick(staffProfileId: string): void;
  clear(): void;
  /** Lets go of picked people who are no longer waiting. */
  prune(): void;
  tapRoom(roomId: string): void;
  /** With somebody picked, a chip is just a part of its room. */
  tapChip(roomId: string, assignmentId: string): void;
  seat(roomId: string, queueEntryId: string): void;
}

export function createDesk(store: StoreHandle): Desk {
  const canWrite = isManager(store.me.role);
  const picks = observable(NO_PICKS);
  const sheet = observable<OpenSheet | null>(null);
  const picked = (): string[] => picks.get().staffProfileIds;

  function setPicked(staffProfileIds: string[]): void {
    picks.set(staffProfileIds.length > 0 ? { ...picks.get(), staffProfileIds } : NO_PICKS);
  }

  function pick(id: string): void {
    haptic('pick');
    if (!picked().includes(id)) setPicked([...picked(), id]);
  }

  function prune(): void {
    const waiting = picked().filter((id) => isWaiting(store.rows(), id));
    if (waiting.length < picked().length) setPicked(waiting);
  }

  async function place(sessionId: string, room: string): Promise<void> {
    const held = picks.get();
    picks.set(NO_PICKS);
    const placed = await runPlan(store, (planner) =>
      placePeople(planner, held.staffProfileIds, { sessionId, room }, held.rateTableId),
    );
    if (placed || picked().length > 0) return;
    picks.set(held);
    prune();
  }

  function tapRoom(roomId: string): void {
    const room = store.rows().get('rooms', roomId);
    if (!room) return;
    const placing = picked().length > 0;
    if (placing && room.status === 'occupied' && room.sessionId) void place(room.sessionId, room.label);
    else if (placing || (canWrite && room.status === 'empty'))
      sheet.set({ kind: 'start', roomId, ...picks.get() });
    else sheet.set({ kind: 'room', roomId });
  }

  return {
    canWrite,
    picks,
    sheet,
    pick,
    prune,
    tapRoom,
    toggle: (id) => (picked().includes(id) ? setPicked(picked().filter((other) => other !== id)) : pick(id)),
    clear: () => picks.set(NO_PICKS),
    tapChip: (roomId, assignmentId) =>
      picked().length > 0 ? tapRoom(roomId) : sheet.set({ kind: 'stay', assignmentId }),
    seat: (roomId, queueEntryId) => sheet.set({ kind: 'start', roomId, queueEntryId, ...picks.get() }),
  };
}

export const DeskContext = createContext<Desk | null>(null);

export function useDesk(): Desk {
  const desk = useContext(DeskContext);
  if (!desk) throw new Error('This belongs inside the room board.');
  return desk;
}

export function useIsPicked(staffProfileId: string): boolean {
  const { picks } = useDesk();
  return useSyncExternalStore(picks.subscribe, () => picks.get().staffProfileIds.includes(staffProfileId));
}

/** For what may follow a tap by a frame, so that the tapped name or the new chip shows first. */
export function useLatePicks<T>(select: (picks: Picks) => T): T {
  const { picks } = useDesk();
  const subscribe = useMemo(() => afterFrame(picks.subscribe), [picks]);
  return useSyncExternalStore(subscribe, () => select(picks.get()));
}

export function useSomebodyPicked(): boolean {
  return useLatePicks(({ staffProfileIds }) => staffProfileIds.length > 0);
}
