import { DAY } from '@sro/domain';
import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';
import sharp from 'sharp';
import { webmDuration } from './webm-duration';

export const UNKNOWN_TYPE = 'application/octet-stream';
export const THUMBNAIL_TYPE = 'image/webp';
const THUMBNAIL_PIXELS = 640;
const LARGEST_PHOTO_PIXELS = 120_000_000;

// The cache would keep files open after their thumbnail is made.
sharp.cache(false);

/** By the file's bytes. Text formats, HTML and SVG among them, are never taken for a photo. */
export async function typeOf(path: string): Promise<string> {
  const found = await fileTypeFromFile(path).catch(() => undefined);
  return found?.mime ?? UNKNOWN_TYPE;
}

export const isPhoto = (mimeType: string): boolean => mimeType.startsWith('image/');
export const isPlayable = (mimeType: string): boolean => /^(audio|video)\//.test(mimeType);

/** Milliseconds, or null for a file that does not play or is damaged. */
export async function durationOf(path: string, mimeType: string): Promise<number | null> {
  if (!isPlayable(mimeType)) return null;
  const measured =
    mimeType === 'video/webm'
      ? webmDuration(path)
      : parseFile(path, { duration: true, skipCovers: true }).then((it) => (it.format.duration ?? 0) * 1000);
  const duration = await measured.catch(() => 0);
  return duration > 0 ? Math.round(Math.min(duration, DAY)) : null;
}

/** Upright and small, or null for a photo that sharp cannot read, such as HEIC. */
export function thumbnailOf(path: string): Promise<Buffer | null> {
  return sharp(path, { limitInputPixels: LARGEST_PHOTO_PIXELS })
    .rotate()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(() => null);
}
