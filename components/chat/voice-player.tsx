import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useMedia, type Stored } from '@/lib/chat/use-media';
import { durationLabel, sizeLabel } from '@/lib/chat/words';
import { i18n, useTranslation } from '@/lib/i18n';
import { observable } from '@/lib/observable';
import { playSound } from '@/lib/platform/player';
import { showToast } from '@/lib/toast';
import { useObservable } from '@/lib/use-observable';
import { FileLine } from './file-line';

/** One voice message plays at a time. */
const sounding = observable<{ mediaKey: string; uri: string } | null>(null);

function usePosition(uri: string | undefined): number {
  const [position, setPosition] = useState(0);
  useEffect(() => {
    if (!uri) return;
    const end = () => void (sounding.get()?.uri === uri && sounding.set(null));
    const playback = playSound(uri, { onProgress: setPosition, onEnd: end }).catch(() => {
      showToast({ tone: 'error', text: i18n.t('chat.media.unplayable') });
      end();
    });
    return () => {
      end();
      void playback.then((it) => it?.stop());
    };
  }, [uri]);
  return position;
}

export function VoicePlayer({ stored }: { stored: Stored }): ReactNode {
  const { mediaKey, file } = stored;
  const { t } = useTranslation();
  const media = useMedia(stored);
  const current = useObservable(sounding);
  const playing = current?.mediaKey === mediaKey;
  const position = usePosition(playing ? current.uri : undefined);
  const length = file.durationMs ? durationLabel(file.durationMs) : sizeLabel(file);

  async function toggle() {
    const uri = playing ? null : await media.fetch();
    sounding.set(uri ? { mediaKey, uri } : null);
  }

  return (
    <View style={styles.row}>
      <FileLine
        icon={playing ? 'square' : 'play'}
        label={t(playing ? 'chat.media.stop' : 'chat.media.play')}
        title={t('chat.message.voice')}
        detail={playing ? `${durationLabel(position)} / ${length}` : length}
        onPress={toggle}
      />
      <IconButton icon="download" size={18} label={t('chat.media.download')} onPress={media.save} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
