import { cleanLine, MAX_FILE_BYTES, MAX_VOICE_MS, REFUSALS, type FileFacts } from '@sro/domain';
import type { FastifyRequest } from 'fastify';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HttpError } from '../http/errors';
import { syncPath } from '../sync-path';
import { durationOf, isPhoto, thumbnailOf, typeOf } from './inspect';

const NAME_LETTERS = 120;

export const mediaPath = (dataDir: string, key: string): string => join(dataDir, 'media', key);
export const thumbnailPath = (dataDir: string, key: string): string => `${mediaPath(dataDir, key)}.thumbnail`;
export const incomingFolder = (dataDir: string): string => join(dataDir, 'incoming');

export async function dropMedia(dataDir: string, key: string): Promise<void> {
  await Promise.all([mediaPath, thumbnailPath].map((pathOf) => rm(pathOf(dataDir, key), { force: true })));
}

/** The end of a name that is too long is kept, for its extension. */
function tidyName(name: string): string {
  const whole = cleanLine(name.slice(-8 * NAME_LETTERS).replace(/[\0\ud800-\udfff]/gu, ''));
  return [...whole].slice(-NAME_LETTERS).join('') || 'file';
}

/** Reads the request to its end even when the file is too large, so that its sender gets the refusal. */
async function streamTo(request: FastifyRequest, path: string): Promise<{ name: string; kind?: string }> {
  const fields = new Map<string, string>();
  let file: { name: string; truncated: boolean } | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'field') fields.set(part.fieldname, String(part.value));
    else if (part.fieldname !== 'file' || file) part.file.resume();
    else {
      await writeFile(path, part.file, { flush: true, mode: 0o600 });
      if (!part.file.readableEnded) throw new Error('it ended early');
      file = { name: part.filename ?? '', truncated: part.file.truncated };
    }
  }
  if (!file) throw new HttpError(400, 'invalid', 'Send the file in a multipart field named "file".');
  if (file.truncated) throw new HttpError(413, 'too_large', 'A file can be up to 50 MB.');
  return { name: tidyName(fields.get('name') ?? file.name), kind: fields.get('kind') };
}

/** An error that the disk did not raise comes from a body that is cut short or is not multipart. */
function asRefusal(error: Error): never {
  if (error instanceof HttpError || 'syscall' in error) throw error;
  throw new HttpError(400, 'invalid', `The upload could not be read: ${error.message}`);
}

export const UPLOAD_OPTIONS = {
  throwFileSizeLimit: false,
  limits: { fileSize: MAX_FILE_BYTES, fieldSize: 4096, parts: 20 },
};

/** Stores an upload under `key`. It enters the media folder whole and on disk, or not at all. */
export async function receiveFile(request: FastifyRequest, dataDir: string, key: string): Promise<FileFacts> {
  const [incoming, folder] = [incomingFolder(dataDir), mediaPath(dataDir, '')];
  await Promise.all([incoming, folder].map((path) => mkdir(path, { recursive: true })));
  const draft = join(incoming, key);
  try {
    const { name, kind } = await streamTo(request, draft).catch(asRefusal);
    const mimeType = await typeOf(draft);
    const durationMs = await durationOf(draft, mimeType);
    if (kind === 'voice' && (durationMs ?? 0) > MAX_VOICE_MS) {
      throw new HttpError(413, 'voice_too_long', REFUSALS.voice_too_long);
    }
    const { size } = await stat(draft);
    const thumbnail = isPhoto(mimeType) && (await thumbnailOf(draft));
    await rename(draft, mediaPath(dataDir, key));
    if (thumbnail) {
      await writeFile(draft, thumbnail, { flush: true, mode: 0o600 });
      await rename(draft, thumbnailPath(dataDir, key));
    }
    syncPath(folder);
    return { name, mimeType, size, durationMs };
  } finally {
    await rm(draft, { force: true });
  }
}
