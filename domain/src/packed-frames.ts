import { inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Frame } from './wire';

/** A socket opened with `frames=` this gets each frame as raw deflate over `FRAME_DICTIONARY`. */
export const PACKED = 'deflate-1';

/** Text that frames often repeat, commonest last. Apps in use hold a copy, so other text needs another name. */
export const FRAME_DICTIONARY: Uint8Array = strToU8(
  [
    '{"type":"notify","title":"","body":"","chatRoomId":"","messageId":"","cause":"message","kind":"text"',
    '{"table":"messages","roomId":"","senderId":"","seq":,"mediaKey":null,"replyToId":null,"mentions":[],',
    '{"table":"queue_entries","partyName":"","reservedAt":null,"position":,"createdBy":"","createdAt":"',
    '{"table":"shifts","forgotten":false}},"row":null},"history":[{"clientId":"","ok":true,"updatedAt":"',
    '{"table":"room_sessions","roomId":"","handlerMembershipId":"","headcount":,"checkInAt":"",',
    '"checkOutAt":null,"queueEntryId":null,"businessDate":"","endedByClose":false,"voidReason":null}},',
    '{"table":"rooms","label":"","sortOrder":,"status":"cleaning","status":"empty","status":"occupied",',
    '{"type":"ping","updatedAt":"20","from":"20","scope":"","dutyState":"off","dutyState":"waiting",',
    '{"type":"delta","updatedAt":"20Z","serverTime":"20Z","changes":[{"table":"assignments","id":"',
    '","updatedAt":"20Z","row":{"blockMinutes":30,"pricePerBlock":50000,"graceMinutes":5,"minimumBlocks":1,',
    '"rateTableId":"","startAt":"20Z","endAt":null,"id":"","sessionId":"","staffProfileId":"","teamId":"',
    '","businessDate":"20","endedByRoom":false,"computedAmount":0,"overrideAmount":null,"overrideReason":null,',
    '"voidReason":null,"updatedAt":"20Z"}},{"table":"staff_profiles","id":"","row":{"id":"","storeId":"',
    '","displayName":"","userId":null,"dutyState":"in_room","clockedInAt":"20Z","shiftId":"',
    '","waitingSince":null,"archived":false,"updatedAt":"20Z"}}],"outcomes":[]}',
  ].join(''),
);

/** Reads one socket's packed frames in order. A delta without `from` and `scope` follows the one before it. */
export function createUnpacker(): (bytes: Uint8Array) => Frame {
  let last: { from: string; scope: string } | undefined;
  return (bytes) => {
    const frame = JSON.parse(strFromU8(inflateSync(bytes, { dictionary: FRAME_DICTIONARY }))) as Frame;
    if (frame.type !== 'delta') return frame;
    const delta = { ...last, ...frame };
    last = { from: delta.updatedAt, scope: delta.scope };
    return delta;
  };
}
