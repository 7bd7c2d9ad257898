import type { Message } from '@sro/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, ErrorState, Icon, LoadingState, Notice, Sheet, Tap, useLayout } from '@/components/ui';
import { useDownload, useMedia, type Stored } from '@/lib/chat/use-media';
import { durationLabel, sizeLabel } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { VideoPlayer } from '@/lib/platform/player';
import { colors, radius } from '@/lib/theme';
import { FileLine } from './file-line';
import { VoicePlayer } from './voice-player';

function Viewer({ stored, video, onClose }: { stored: Stored; video: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { height } = useLayout();
  const { data: uri, isError, refetch } = useDownload(stored);
  const { save } = useMedia(stored);
  const [broken, setBroken] = useState(false);
  const { name } = stored.file;
  const onError = () => setBroken(true);
  return (
    <Sheet
      wide
      title={name}
      onClose={onClose}
      footer={<Button icon="download" label={t('chat.media.download')} onPress={save} />}
    >
      {broken && <Notice text={t('chat.media.unplayable')} />}
      <View style={{ height: height * 0.55 }} testID="media-viewer">
        {!uri &&
          (isError ? <ErrorState message={t('chat.media.failed')} onRetry={refetch} /> : <LoadingState />)}
        {uri && video && <VideoPlayer uri={uri} onError={onError} />}
        {uri && !video && (
          <Image
            source={{ uri }}
            alt={name}
            contentFit="contain"
            cachePolicy="memory"
            onError={onError}
            style={styles.fill}
          />
        )}
      </View>
    </Sheet>
  );
}

function Thumbnail({ stored, onPress }: { stored: Stored; onPress(): void }) {
  const { t } = useTranslation();
  const { data: uri, isError } = useDownload(stored, 'small');
  return (
    <Tap aria-label={t('chat.media.openPhoto')} onPress={onPress} style={styles.thumbnail}>
      {uri && <Image source={{ uri }} alt="" cachePolicy="memory" style={styles.fill} />}
      {!uri &&
        (isError ? <Icon name="image" size={32} color="muted" /> : <ActivityIndicator color={colors.navy} />)}
    </Tap>
  );
}

/** What the server found the file to be decides how it shows. Anything else is offered as a download. */
export function MediaContent({ kind, stored }: { kind: Message['kind']; stored: Stored }): ReactNode {
  const { t } = useTranslation();
  const { save } = useMedia(stored);
  const [open, setOpen] = useState(false);
  const { file } = stored;
  const [family] = file.mimeType.split('/');
  const show = () => setOpen(true);

  if (kind === 'voice' && (family === 'audio' || family === 'video')) return <VoicePlayer stored={stored} />;
  if (kind !== family) {
    const label = t('chat.media.downloadFile', { name: file.name });
    return (
      <FileLine icon="download" label={label} title={file.name} detail={sizeLabel(file)} onPress={save} />
    );
  }
  const detail = [file.durationMs && durationLabel(file.durationMs), sizeLabel(file)]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {kind === 'image' ? (
        <Thumbnail stored={stored} onPress={show} />
      ) : (
        <FileLine
          icon="video"
          label={t('chat.media.playVideo')}
          title={t('chat.message.video')}
          detail={detail}
          onPress={show}
        />
      )}
      {open && <Viewer stored={stored} video={kind === 'video'} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  thumbnail: {
    width: 220,
    height: 180,
    marginTop: 4,
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.greyTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
