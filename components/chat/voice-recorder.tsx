import { MAX_VOICE_MS } from '@sro/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, Text } from '@/components/ui';
import { durationLabel } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import type { PickedFile } from '@/lib/platform/pick-file';
import type { Recorder } from '@/lib/platform/recorder';
import { colors, radius, space } from '@/lib/theme';

const TICK_MS = 250;
/** It stops a moment early, so that the recording is within the limit however late the timer fires. */
const LONGEST_MS = MAX_VOICE_MS - 2000;

export interface Take extends Recorder {
  startedAt: number;
}

/** A recording that can be stopped any number of times. */
export function takeOf(recorder: Recorder): Take {
  let file: Promise<PickedFile> | undefined;
  return { startedAt: Date.now(), stop: () => (file ??= recorder.stop()) };
}

interface VoiceRecorderProps {
  take: Take;
  onSend(file: Promise<PickedFile>): void;
  onClose(): void;
}

export function VoiceRecorder({ take, onSend, onClose }: VoiceRecorderProps): ReactNode {
  const { t } = useTranslation();
  const [elapsed, setElapsed] = useState(0);
  const full = elapsed >= LONGEST_MS;

  useEffect(() => {
    if (full) return;
    const timer = setInterval(() => setElapsed(Math.min(LONGEST_MS, Date.now() - take.startedAt)), TICK_MS);
    return () => {
      clearInterval(timer);
      take.stop().catch(() => {});
    };
  }, [take, full]);

  function send() {
    onSend(take.stop());
    onClose();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="trash-2" color="crimson" label={t('chat.media.discard')} onPress={onClose} />
      <Icon name="mic" color="crimson" />
      <View style={styles.words}>
        <Text variant="strong">
          {t(full ? 'chat.media.recorded' : 'chat.media.recording', { time: durationLabel(elapsed) })}
        </Text>
        {full && <Text variant="caption">{t('refusals.voice_too_long')}</Text>}
      </View>
      <Button compact icon="send" label={t('chat.message.send')} onPress={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
});
