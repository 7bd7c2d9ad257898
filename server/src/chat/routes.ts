import { idField, line, rowSchemas, seatOf, type Membership, type Viewer } from '@sro/domain';
import { z } from 'zod';
import { notFound } from '../http/errors';
import { defineRoute, type Route } from '../http/route';
import type { Stores } from '../store';
import { selectRows } from '../store/row-sql';
import { readable, readPage } from './history';

const seqField = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);
const blankAsAbsent = <T extends z.ZodType>(schema: T) =>
  z.preprocess((it) => it || undefined, schema.optional());

function viewerIn(stores: Stores, member: Membership, roomId: string): Promise<Viewer> {
  return stores.read(member.storeId, ({ rows, viewer }) => {
    if (!seatOf(rows, roomId, member.id)) throw notFound();
    return viewer(member);
  });
}

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/chats/:id/messages',
    access: 'member',
    summary:
      "A page of a chat's messages, newest first. `before` takes `next` or a message's id; `q` searches.",
    schema: {
      params: z.object({ id: idField }),
      query: z.object({
        before: blankAsAbsent(z.union([idField, seqField])),
        q: line(100, 0).optional(),
        limit: z.coerce.number().int().min(1).max(200).default(50),
      }),
      response: z.object({
        rows: z.array(rowSchemas.messages),
        next: z.string().nullable(),
        reactions: z.array(rowSchemas.reactions),
      }),
    },
    async handler({ services, member, params, query }) {
      const viewer = await viewerIn(services.stores, member, params.id);
      return readPage(services.database.pool, viewer, params.id, query);
    },
  }),

  defineRoute({
    method: 'GET',
    path: '/chats/:id/messages/:messageId',
    access: 'member',
    summary: 'One message, such as the one that a reply quotes',
    schema: { params: z.object({ id: idField, messageId: idField }), response: rowSchemas.messages },
    async handler({ services: { stores, database }, member, params: { id, messageId } }) {
      const viewer = await viewerIn(stores, member, id);
      const where = 'room_id = $2 and id = $3';
      const found = await selectRows(database.pool, member.storeId, 'messages', where, [id, messageId]);
      const [message] = readable(viewer, 'messages', found);
      if (!message) throw notFound();
      return message;
    },
  }),
];
