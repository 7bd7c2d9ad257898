import { z } from 'zod';
import { base, date, id, instant } from '../columns';

export const MEDIA_KINDS = ['image', 'video', 'file', 'voice'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];
export const REQUEST_TYPES = ['supplies', 'call', 'other'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

const messageKind = z.enum(['text', ...MEDIA_KINDS, 'report_card', 'quick_request']);

const fileFacts = z.object({
  name: z.string(),
  /** Read from the file's bytes, whatever its name or its uploader says. */
  mimeType: z.string(),
  size: z.int(),
  durationMs: z.int().nullable(),
});
export type FileFacts = z.infer<typeof fileFacts>;

const requestFacts = z.object({
  type: z.enum(REQUEST_TYPES),
  note: z.string().nullable(),
  roomLabel: z.string().nullable(),
});
export type RequestFacts = z.infer<typeof requestFacts>;

export const chatRowSchemas = {
  chat_rooms: z.object({
    ...base,
    storeId: id,
    kind: z.enum(['store', 'team', 'direct', 'group']),
    teamId: id.nullable(),
    pinnedMessageId: id.nullable(),
    /** The `seq` of its latest message; 0 while it has none. */
    lastSeq: z.int(),
  }),
  chat_members: z.object({
    ...base,
    roomId: id,
    membershipId: id,
    lastReadMessageId: id.nullable(),
    lastReadSeq: z.int(),
  }),
  messages: z.object({
    ...base,
    roomId: id,
    /** Its place in its chat, from 1, in the order in which the server took the messages. */
    seq: z.int(),
    senderId: id,
    kind: messageKind,
    body: z.string(),
    mediaKey: id.nullable(),
    file: fileFacts.nullable(),
    request: requestFacts.nullable(),
    /** The day that a report card refers to. */
    businessDate: date.nullable(),
    replyToId: id.nullable(),
    mentions: z.array(id),
    createdAt: instant,
    clientId: id,
  }),
  reactions: z.object({ ...base, messageId: id, roomId: id, membershipId: id, emoji: z.string() }),
  blocks: z.object({ ...base, blockerId: id, blockedId: id }),
  reports: z.object({
    ...base,
    messageId: id,
    reporterId: id,
    reason: z.string(),
    createdAt: instant,
    /** A copy of the message, since managers cannot open a chat that they are not in. */
    senderId: id,
    kind: messageKind,
    body: z.string(),
  }),
  quick_requests: z.object({
    ...base,
    ...requestFacts.shape,
    staffProfileId: id,
    senderId: id,
    teamId: id.nullable(),
    status: z.enum(['open', 'done']),
    createdAt: instant,
    doneBy: id.nullable(),
    /** The day on which its status last changed. */
    businessDate: date,
  }),
  /** An uploaded file. Its id is the `mediaKey`. */
  media: z.object({ ...base, uploaderId: id, file: fileFacts, businessDate: date }),
};

type ChatRow<T extends keyof typeof chatRowSchemas> = z.infer<(typeof chatRowSchemas)[T]>;
export type ChatRoom = ChatRow<'chat_rooms'>;
export type ChatMember = ChatRow<'chat_members'>;
export type Message = ChatRow<'messages'>;
export type Reaction = ChatRow<'reactions'>;
export type Report = ChatRow<'reports'>;
export type QuickRequest = ChatRow<'quick_requests'>;
export type Media = ChatRow<'media'>;
