import { toPng } from 'html-to-image';
import type { View } from 'react-native';

export async function captureImage(view: View): Promise<string> {
  await document.fonts.ready;
  return toPng(view as unknown as HTMLElement, { pixelRatio: 2 });
}
