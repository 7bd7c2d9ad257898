import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { safeFileName } from '@/lib/file-name';
import type { LocalFile } from './save-share';

// The system may empty the cache folder at any time, so files that wait to be sent are kept elsewhere.
const waiting = (id: string): File => new File(Paths.document, 'uploads', id);
const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

export async function keepFile(id: string, { uri }: LocalFile): Promise<void> {
  waiting(id).parentDirectory.create({ idempotent: true });
  new File(uri).copy(waiting(id));
}

export async function dropFile(id: string): Promise<void> {
  if (waiting(id).exists) waiting(id).delete();
}

/** The kept file as a part of a FormData, or null if it is gone. React Native reads the part from its address. */
export async function keptPart(id: string): Promise<Blob | null> {
  const file = waiting(id);
  const part = { uri: file.uri, name: 'file', type: 'application/octet-stream' };
  return file.exists ? (part as unknown as Blob) : null;
}

/** Fetches a file with the given headers, and gives its address on the device. */
export async function download(url: string, headers: Record<string, string>, name: string): Promise<string> {
  downloads().create({ idempotent: true });
  // Players choose their decoder by the name's extension.
  const place = new File(downloads(), `${randomUUID()}-${safeFileName(name).slice(-40)}`);
  return (await File.downloadFileAsync(url, place, { headers })).uri;
}

export function releaseDownload(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Removes what an earlier run or another account left behind. */
export function clearDownloads(): void {
  if (downloads().exists) downloads().delete();
}
