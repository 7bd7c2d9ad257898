import multipart from '@fastify/multipart';
import { businessDateOf, idField, rowSchemas, storeOf, type Media, type Membership } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { z } from 'zod';
import { readable } from '../chat/history';
import { HttpError, notFound } from '../http/errors';
import { UPLOADS_PER_MINUTE } from '../http/limits';
import { defineRoute, type Route } from '../http/route';
import type { Services } from '../services';
import { selectRows } from '../store/row-sql';
import { THUMBNAIL_TYPE } from './inspect';
import { dropMedia, mediaPath, receiveFile, thumbnailPath, UPLOAD_OPTIONS } from './receive';
import { sendFile } from './send';

const upload = defineRoute({
  method: 'POST',
  path: '/media',
  access: 'member',
  summary: 'Upload the multipart field `file`, up to 50 MB. With `kind=voice`, up to 5 minutes.',
  perMinute: UPLOADS_PER_MINUTE,
  schema: { response: z.object({ mediaKey: z.string(), media: rowSchemas.media }) },
  async handler({ services: { config, stores }, member, request }) {
    const id = randomUUID();
    const file = await receiveFile(request, config.dataDir, id);
    const cause = { actorMembershipId: member.id, opTable: 'media', action: 'upload' };
    try {
      const media = await stores.write(member.storeId, (write) =>
        write.run(cause, (draft) => {
          const businessDate = businessDateOf(write.now, storeOf(draft));
          return draft.insert('media', { id, uploaderId: write.member(member.id).id, file, businessDate });
        }),
      );
      return { mediaKey: id, media };
    } catch (error) {
      if (error instanceof HttpError) await dropMedia(config.dataDir, id);
      throw error;
    }
  },
});

/** In a scope of its own, so that no other route takes multipart bodies. */
const multipartUpload: Route = (app, services) =>
  void app.register(async (scope) => {
    await scope.register(multipart, UPLOAD_OPTIONS);
    upload(scope, services);
  });

/** A file is for its uploader, and for those who can read a message that carries it. */
async function needMedia({ stores, database }: Services, member: Membership, key: string): Promise<Media> {
  const { storeId } = member;
  const [media] = idField.safeParse(key).success
    ? await selectRows(database.pool, storeId, 'media', 'id = $2', [key])
    : [];
  if (!media) throw notFound();
  if (media.uploaderId === member.id) return media;
  const messages = await selectRows(database.pool, storeId, 'messages', 'media_key = $2', [media.id]);
  const viewer = await stores.read(storeId, (view) => view.viewer(member));
  if (readable(viewer, 'messages', messages).length === 0) throw notFound();
  return media;
}

export const mediaRoutes: Route[] = [
  multipartUpload,

  defineRoute({
    method: 'GET',
    path: '/media/:key',
    access: 'member',
    summary: 'A file, with Range support. `size=small` gives a photo at up to 640 pixels.',
    schema: {
      params: z.object({ key: z.string() }),
      query: z.object({ size: z.literal('small').optional() }),
    },
    async handler({ services, member, params, query, reply }) {
      const { id, file } = await needMedia(services, member, params.key);
      const { dataDir } = services.config;
      return query.size && existsSync(thumbnailPath(dataDir, id))
        ? sendFile(reply, thumbnailPath(dataDir, id), { ...file, mimeType: THUMBNAIL_TYPE })
        : sendFile(reply, mediaPath(dataDir, id), file);
    },
  }),
];
