import { createStore, del, get, set } from 'idb-keyval';
import type { LocalFile } from './save-share';

const waiting = createStore('uploads', 'files');

export async function keepFile(id: string, { uri }: LocalFile): Promise<void> {
  // A picked file is only a pointer to the disk, which may have changed by the time that it is sent.
  await set(id, new Blob([await (await fetch(uri)).arrayBuffer()]), waiting);
  URL.revokeObjectURL(uri);
}

export function dropFile(id: string): Promise<void> {
  return del(id, waiting);
}

export async function keptPart(id: string): Promise<Blob | null> {
  return (await get<Blob>(id, waiting)) ?? null;
}

export async function download(url: string, headers: Record<string, string>): Promise<string> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}

export function releaseDownload(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A browser's downloads live in the page's memory, and end with it. */
export function clearDownloads(): void {}
