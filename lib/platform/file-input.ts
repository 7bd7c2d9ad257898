import type { PickedFile } from './pick-file';

export function pickedBlob(blob: Blob, name: string): PickedFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
}

/** A browser's file chooser, or with `capture` a phone browser's camera. Null when it is dismissed. */
export function openFileInput(attributes: { accept?: string; capture?: string }): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari reports the choice only to an input that is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? pickedBlob(file, file.name) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
