import type { ReactNode } from 'react';
import type { CameraAnswer, Shot } from './camera';
import { openFileInput } from './file-input';

// expo-camera stays out of the web build: importing it loads a script from another host.

/** Only a phone's or a tablet's browser opens its camera for a file input. */
export const hasCamera = (): boolean => matchMedia('(pointer: coarse)').matches;

export async function openCamera(shot: Shot): Promise<CameraAnswer> {
  return { file: await openFileInput({ accept: `${shot}/*`, capture: 'environment' }) };
}

export function Viewfinder(): ReactNode {
  return null;
}
