import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Draws the whole view, also where it is scrolled out of sight, and gives the PNG's local address. */
export async function captureImage(view: View): Promise<string> {
  const path = await captureRef(view, { format: 'png', useRenderInContext: true });
  // iOS answers with a bare path.
  return path.startsWith('/') ? `file://${path}` : path;
}
