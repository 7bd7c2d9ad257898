import { Audio } from 'expo-av';
import { fileAt, type PickedFile } from './pick-file';

export interface Recorder {
  /** Releases the microphone and gives what was recorded. */
  stop(): Promise<PickedFile>;
}

/** `insecure` is for browsers, which give no microphone to a page on plain HTTP. */
export async function startRecorder(): Promise<Recorder | 'refused' | 'insecure'> {
  if (!(await Audio.requestPermissionsAsync()).granted) return 'refused';
  await Audio.setAudioModeAsync({ allowsRecordingIOS: true, playsInSilentModeIOS: true });
  const { recording } = await Audio.Recording.createAsync(Audio.RecordingOptionsPresets.HIGH_QUALITY);
  return {
    async stop() {
      await recording.stopAndUnloadAsync();
      // While recording is allowed, an iPhone plays through its earpiece.
      await Audio.setAudioModeAsync({ allowsRecordingIOS: false });
      return fileAt(recording.getURI() ?? '', 'voice.m4a', 'audio/mp4');
    },
  };
}
