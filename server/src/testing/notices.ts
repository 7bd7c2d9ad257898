import type { Frame, Notice } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { Member } from './set-up-store';

/** Opens a socket. `notices` gives all that it was told up to now, by waiting for an op sent after them. */
export async function listen(url: string, member: Member): Promise<{ notices(): Promise<Notice[]> }> {
  const frames: Frame[] = [];
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, ['bearer', member.token]);
  socket.on('message', (data) => frames.push(JSON.parse(String(data)) as Frame));
  onTestFinished(() => socket.close());
  const arrives = (wanted: string) =>
    expect.poll(() => JSON.stringify(frames).includes(wanted), { timeout: 60_000, interval: 10 }).toBe(true);
  await arrives('delta');

  async function marker(): Promise<void> {
    const clientId = randomUUID();
    await member.api.post('/ops/discard', { clientId });
    await arrives(clientId);
  }
  return {
    async notices() {
      // Another process may take in a message and the first marker together, and notifies after that delta.
      await marker().then(marker);
      return frames.flatMap((frame) => (frame.type === 'notify' ? [frame] : []));
    },
  };
}
