import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { LocalFile } from './save-share';

export interface PickedFile extends LocalFile {
  size: number;
}

export function fileAt(uri: string, name?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    mimeType: mimeType ?? (file.type || 'application/octet-stream'),
    size: file.size,
  };
}

/** The system's picker, which needs no permission. Null when it is dismissed. */
export async function pickPhotoOrVideo(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    quality: 0.8,
    // An iPhone's own formats do not open in every browser.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const [asset] = assets ?? [];
  return asset ? fileAt(asset.uri, asset.fileName, asset.mimeType) : null;
}

export async function pickDocument(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset ? fileAt(asset.uri, asset.name, asset.mimeType) : null;
}
