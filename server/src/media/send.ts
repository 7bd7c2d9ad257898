import type { FastifyReply } from 'fastify';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { HttpError, notFound } from '../http/errors';
import { isPhoto, isPlayable, UNKNOWN_TYPE } from './inspect';

/** A single byte range. Any other form of the header is ignored, as HTTP allows. */
function rangeOf(header: string | undefined, size: number): { start: number; end: number } | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (!first && !last) return undefined;
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  if (start <= end) return { start, end };
  throw new HttpError(416, 'bad_range', 'That range is outside the file.', {
    'content-range': `bytes */${size}`,
  });
}

function disposition(inline: boolean, name: string): string {
  const encoded = encodeURIComponent(name).replace(/['()*]/g, (it) => `%${it.charCodeAt(0).toString(16)}`);
  return `${inline ? 'inline' : 'attachment'}; filename*=UTF-8''${encoded}`;
}

/** Anything but a photo, a video or a sound goes out as plain bytes to be saved, and nothing can run as a page. */
export async function sendFile(
  reply: FastifyReply,
  path: string,
  { name, mimeType }: { name: string; mimeType: string },
): Promise<FastifyReply> {
  const { size } = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? notFound() : error;
  });
  const range = rangeOf(reply.request.headers.range, size);
  const inline = isPhoto(mimeType) || isPlayable(mimeType);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  // Ranges count the file's own bytes, so the answer must not be compressed.
  reply.request.headers['x-no-compression'] = 'true';
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-type': inline ? mimeType : UNKNOWN_TYPE,
      'content-length': range ? range.end - range.start + 1 : size,
      'content-disposition': disposition(inline, name),
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(createReadStream(path, range));
}
