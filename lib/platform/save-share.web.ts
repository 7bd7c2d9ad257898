import { safeFileName } from '@/lib/file-name';
import type { LocalFile } from './save-share';

/** Long enough for a browser's "Save as" question to be answered. */
const LINK_MS = 5 * 60_000;

async function read({ uri, name, mimeType }: LocalFile): Promise<File> {
  return new File([await (await fetch(uri)).blob()], safeFileName(name), { type: mimeType });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_MS);
}

/** Opens the browser's share sheet, and downloads the file where the browser will not share it. */
export async function shareFile(local: LocalFile): Promise<void> {
  const file = await read(local);
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}

export async function saveFile(file: LocalFile): Promise<void> {
  download(await read(file));
}

export async function savePhoto(file: LocalFile): Promise<boolean> {
  await saveFile(file);
  return true;
}

export async function saveText(name: string, mimeType: string, text: string): Promise<void> {
  download(new File([text], safeFileName(name), { type: mimeType }));
}
