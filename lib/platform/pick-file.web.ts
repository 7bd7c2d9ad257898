import { openFileInput } from './file-input';
import type { PickedFile } from './pick-file';

export function pickPhotoOrVideo(): Promise<PickedFile | null> {
  return openFileInput({ accept: 'image/*,video/*' });
}

export function pickDocument(): Promise<PickedFile | null> {
  return openFileInput({});
}
