/** Every reason for which a rule refuses, in English. `{{name}}` stands for one of the refusal's params. */
export const REFUSALS = {
  malformed: 'This change is not valid: {{detail}}',
  forbidden: 'Your role may not do this.',
  not_found: 'This refers to something that does not exist.',
  duplicate_id: 'This already exists.',
  discarded: 'This change was discarded.',
  not_stored: 'The server could not store this change.',
  archived: '{{name}} has been archived.',
  name_taken: '{{name}} already exists.',
  voided: 'This has been voided.',

  needs_connection: 'This needs a connection. Try again when you are back online.',
  no_answer: 'The server did not answer. Check whether this was saved before you try again.',
  changes_pending: 'This device still has changes to send. Try again once they have gone.',
  storage_full: 'This device’s storage is full, so the change was not saved. Free some space and try again.',

  in_future: 'That time lies in the future.',
  ends_before_start: 'The end would be before the start.',
  overlap: '{{name}} was in room {{room}} from {{from}} to {{to}}.',
  shift_overlap: '{{name}} has another shift at that time.',

  no_rate: 'There is no rate table yet. Add one in Store Settings.',
  rate_replaced: 'This rate has been changed or archived since.',
  not_on_duty: '{{name}} is not clocked in.',
  already_on_duty: '{{name}} is already clocked in.',
  shift_changed: '{{name}} has started another shift since.',
  already_in_room: '{{name}} is already in room {{room}}.',
  still_in_room: '{{name}} is still in room {{room}}.',
  already_ended: '{{name}} was already checked out at {{time}}.',
  not_ended: 'This has not been checked out.',
  reason_needed: 'An override needs a reason of at least 2 characters.',
  override_changed: 'Someone else has changed this amount since.',

  room_occupied: 'Room {{room}} is already occupied.',
  room_not_ready: 'Room {{room}} is still being cleaned.',
  room_changed: 'Another party has used room {{room}} since.',
  session_ended: 'Room {{room}} was checked out at {{time}}.',
  later_stay: '{{name}} entered room {{room}} at {{time}}, after that check-out.',
  stays_changed: 'Someone else has been placed in room {{room}} since.',
  not_waiting: '{{name}} is no longer in the queue.',

  day_closed: '{{date}} is closed. The owner can reopen it.',
  day_not_closed: '{{date}} is not closed.',
  open_assignments: 'Staff are still in rooms: {{names}}.',
  totals_changed: 'The totals have changed since this draft was shown.',

  no_chat: 'This chat does not exist, or you are not in it.',
  no_message: 'This message does not exist, or you are not in its chat.',
  chat_members: 'A direct chat needs one other person, and a group at least one.',
  blocked: 'You cannot start a chat with {{name}}.',
  block_self: 'You cannot block yourself.',
  empty_message: 'The message is empty.',
  no_media: 'The file has not been uploaded.',
  voice_too_long: 'A voice message can be up to 5 minutes long.',

  last_owner: 'The last owner cannot be demoted or removed.',
  not_a_member: '{{name}} is no longer a member.',
  already_member: 'Already a member',
  code_invalid: 'Code invalid',
  code_expired: 'Code expired',
} as const;

export type RefusalCode = keyof typeof REFUSALS;
export type RefusalParams = Record<string, string | number>;

export interface Refusal {
  code: RefusalCode;
  reason: string;
  params: RefusalParams;
}

export function refusal(code: RefusalCode, params: RefusalParams = {}): Refusal {
  const reason = REFUSALS[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(params[name]));
  return { code, reason, params };
}

/** Not an `Error`: a refusal is an ordinary answer, and a stack trace costs more than most rules do. */
export class Refused {
  constructor(readonly refusal: Refusal) {}
}

/** Ends a rule. Its draft is dropped, so a rule may refuse after it has written. */
export function refuse(code: RefusalCode, params?: RefusalParams): never {
  throw new Refused(refusal(code, params));
}
