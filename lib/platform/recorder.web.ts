import { pickedBlob } from './file-input';
import type { Recorder } from './recorder';

/** iPhones play AAC in MP4, and may not play the others. */
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'];

export async function startRecorder(): Promise<Recorder | 'refused' | 'insecure'> {
  if (!isSecureContext) return 'insecure';
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error: DOMException) => {
    if (error.name !== 'NotAllowedError') throw error;
  });
  if (!stream) return 'refused';
  const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 64_000 });
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  return {
    async stop() {
      recorder.stop();
      const blob = await recorded;
      for (const track of stream.getTracks()) track.stop();
      return pickedBlob(blob, blob.type.includes('mp4') ? 'voice.m4a' : 'voice.webm');
    },
  };
}
