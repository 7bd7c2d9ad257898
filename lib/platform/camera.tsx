import { MAX_FILE_BYTES } from '@sro/domain';
import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { fileAt, type PickedFile } from './pick-file';

export type Shot = 'image' | 'video';

/** `allowed` means that the app may show its own viewfinder. A browser gives the file from its own. */
export type CameraAnswer = 'allowed' | { refused: 'camera' | 'microphone' } | { file: PickedFile | null };

export const hasCamera = (): boolean => true;

export async function openCamera(shot: Shot): Promise<CameraAnswer> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return { refused: 'camera' };
  const mute = shot === 'video' && !(await Camera.requestMicrophonePermissionsAsync()).granted;
  return mute ? { refused: 'microphone' } : 'allowed';
}

export interface Shutter {
  /** A photo at once; a video when it is stopped or nears the size limit. */
  shoot(): Promise<PickedFile | null>;
  stop(): void;
}

export interface ViewfinderProps {
  shot: Shot;
  onReady(): void;
  ref: Ref<Shutter>;
}

export function Viewfinder({ shot, onReady, ref }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async shoot() {
      const taken = await (shot === 'image'
        ? camera.current?.takePictureAsync({ quality: 0.8 })
        : camera.current?.recordAsync({ maxFileSize: Math.floor(MAX_FILE_BYTES * 0.95), codec: 'avc1' }));
      return taken ? fileAt(taken.uri) : null;
    },
    stop: () => camera.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={camera}
      mode={shot === 'image' ? 'picture' : 'video'}
      videoQuality="720p"
      onCameraReady={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
