import type { Intent } from '@sro/domain';
import type { Member } from '@sro/server/sample/members';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { FORMAT } from '../../lib/sync/records';

/** An intent with its `at`, and the names that the screen showed. */
type Tap = [Intent, { name?: string; room?: string }];

/** Stores ops as if they had been tapped earlier with no network. The page finds them when it next loads. */
export async function storeTaps(page: Page, member: Member, taps: Tap[]): Promise<void> {
  const ops = taps.map(([op, subject], seq) => {
    const fresh = { attempts: 0, state: 'pending', step: 0 };
    return { v: FORMAT, clientId: randomUUID(), ...op, subject, seq, createdAt: op.payload.at, ...fresh };
  });
  await page.evaluate(
    ({ ops, owner }) => {
      for (const op of ops) {
        localStorage.setItem(`sro:op:${location.origin}|${owner}|${op.clientId}`, JSON.stringify(op));
      }
    },
    { ops, owner: `${member.userId}|${member.storeId}` },
  );
}
