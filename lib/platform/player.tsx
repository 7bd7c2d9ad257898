import { Audio, ResizeMode, Video } from 'expo-av';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface Playback {
  stop(): Promise<unknown>;
}

interface PlaybackEvents {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

const audibleWhenSilenced = (): Promise<void> => Audio.setAudioModeAsync({ playsInSilentModeIOS: true });

export async function playSound(uri: string, { onProgress, onEnd }: PlaybackEvents): Promise<Playback> {
  await audibleWhenSilenced();
  const { sound } = await Audio.Sound.createAsync({ uri }, {}, (status) => {
    if (!status.isLoaded) return;
    if (status.didJustFinish) onEnd();
    else onProgress(status.positionMillis);
  });
  await sound.playAsync();
  return { stop: () => sound.unloadAsync() };
}

export function VideoPlayer({ uri, onError }: { uri: string; onError(): void }): ReactNode {
  return (
    <Video
      source={{ uri }}
      shouldPlay
      useNativeControls
      resizeMode={ResizeMode.CONTAIN}
      onLoad={audibleWhenSilenced}
      onError={onError}
      style={styles.fill}
      videoStyle={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
});
