import { File, Paths } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@/lib/file-name';

/** A file that is already on the device: a `file:` address on a phone, `blob:` or `data:` in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

function emptyPlaceFor(name: string): File {
  const place = new File(Paths.cache, safeFileName(name));
  if (place.exists) place.delete();
  return place;
}

/** The share sheet and the photo library take a file's name from its path. */
function underItsName({ uri, name }: LocalFile): string {
  const source = new File(uri);
  if (source.name === safeFileName(name)) return uri;
  const copy = emptyPlaceFor(name);
  source.copy(copy);
  return copy.uri;
}

/** Opens the system's share sheet. */
export async function shareFile(file: LocalFile): Promise<void> {
  await shareAsync(underItsName(file), { mimeType: file.mimeType, dialogTitle: file.name });
}

/** A phone keeps a document through its share sheet. */
export const saveFile = shareFile;

/** Adds an image or a video to the photo library. False when that permission is refused. */
export async function savePhoto(file: LocalFile): Promise<boolean> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (granted) await saveToLibraryAsync(underItsName(file));
  return granted;
}

export async function saveText(name: string, mimeType: string, text: string): Promise<void> {
  const file = emptyPlaceFor(name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
