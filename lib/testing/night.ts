import { v4 as newId } from 'uuid';
import { afterEach, beforeEach, vi } from 'vitest';
import { intent, MINUTE, type Intent } from '@sro/domain';
import type { Engine } from '../sync';
import { createStandInServer, type TestAccount } from './stand-in-server';
import { createTestDevice, type TestDevice } from './test-device';

export { newId };

/** A time of the test night, which is Friday 8 January 2027 in Seoul. */
export const at = (clock: string) => new Date(`2027-01-08T${clock}:00+09:00`).toISOString();

/** Lets virtual time pass, and everything that is ready run. */
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
export const passMinutes = (minutes: number) => pass(minutes * MINUTE);

/** Each test starts at 22:00 in virtual time. */
export function withVirtualNight() {
  beforeEach(() => void vi.useFakeTimers({ now: new Date(at('22:00')) }));
  afterEach(() => void vi.clearAllTimers().useRealTimers());
}

export async function launch(device: TestDevice) {
  const session = device.launch();
  await session.start();
  await pass(1);
  return { session, engine: session.engine() as Engine };
}

/** Mina and Sora waiting, a party in room 3 since 21:00, and a manager's phone that has caught up. */
export async function setUpNight(options: Parameters<typeof createTestDevice>[2] = {}) {
  const server = createStandInServer();
  const [mina, sora] = [server.addStaff('Mina'), server.addStaff('Sora')];
  const room3 = server.startRoom(3, { minutesAgo: 60 });
  const manager: TestAccount = server.addMember('manager', 'Kim');
  const device = createTestDevice(server, manager, options);
  const assign = (id: string, staffProfileId = mina, sessionId = room3): Intent =>
    intent('assignments', 'assign', { id, sessionId, staffProfileId });
  const start = (id: string, label: number): Intent =>
    intent('room_sessions', 'start', { id, roomId: server.roomId(label), headcount: 2 });
  return { server, mina, sora, room3, manager, device, assign, start, ...(await launch(device)) };
}
