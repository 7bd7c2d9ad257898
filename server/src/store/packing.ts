import { FRAME_DICTIONARY, type Instant } from '@sro/domain';
import { constants, deflateRawSync } from 'node:zlib';
import { NO_OUTCOMES, type Lists } from './deltas';

const FAST = { level: 3, memLevel: 5, chunkSize: 2048 };
const WHOLE = { ...FAST, dictionary: FRAME_DICTIONARY };
const BEGINNING = { ...WHOLE, finishFlush: constants.Z_SYNC_FLUSH };

export function pack(frame: string): Uint8Array {
  return deflateRawSync(frame, WHOLE);
}

/**
 * Deflate blocks that refer to nothing before them can follow any beginning. A short ending would not shrink,
 * so it goes as a final stored block: a 1, its length and that length inverted in two bytes each, and the text.
 */
function packEnding(outcomes: string): Uint8Array {
  const text = Buffer.from(`${outcomes}}`);
  if (text.length > 255) return deflateRawSync(text, FAST);
  return Buffer.concat([Uint8Array.of(1, text.length, 0, ~text.length, 255), text]);
}

const PLAIN_ENDING = packEnding(NO_OUTCOMES);

/** Packs one commit's deltas. They leave out the socket's own cursor, so each share of rows is compressed once. */
export function createDeltaPacker(cursor: Instant, now: Instant): (lists: Lists) => Uint8Array {
  const opening = `{"type":"delta","updatedAt":"${cursor}","serverTime":"${now}",`;
  const shares = new Map<string, { beginning: Uint8Array; plain: Uint8Array }>();
  return ([rows, outcomes]) => {
    let share = shares.get(rows);
    if (!share) {
      const beginning = deflateRawSync(opening + rows, BEGINNING);
      shares.set(rows, (share = { beginning, plain: Buffer.concat([beginning, PLAIN_ENDING]) }));
    }
    return outcomes === NO_OUTCOMES ? share.plain : Buffer.concat([share.beginning, packEnding(outcomes)]);
  };
}
