import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, useLayout } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { Viewfinder, type Shot, type Shutter } from '@/lib/platform/camera';
import type { PickedFile } from '@/lib/platform/pick-file';
import { colors, radius } from '@/lib/theme';

interface CameraSheetProps {
  shot: Shot;
  onShot(file: Promise<PickedFile | null>): void;
  onClose(): void;
}

export function CameraSheet({ shot, onShot, onClose }: CameraSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useLayout();
  const shutter = useRef<Shutter>(null);
  const [phase, setPhase] = useState<'starting' | 'ready' | 'shooting'>('starting');
  const title = t(shot === 'image' ? 'chat.media.takePhoto' : 'chat.media.recordVideo');

  async function shoot() {
    setPhase('shooting');
    const file = shutter.current?.shoot() ?? Promise.resolve(null);
    await Promise.allSettled([file]);
    // Closing the sheet ends a recording too, and that one is not sent.
    if (!shutter.current) return;
    onShot(file);
    onClose();
  }

  const button =
    shot === 'video' && phase === 'shooting' ? (
      <Button
        variant="danger"
        icon="square"
        label={t('chat.media.stop')}
        onPress={() => shutter.current?.stop()}
      />
    ) : (
      <Button icon="camera" label={title} busy={phase !== 'ready'} onPress={shoot} />
    );
  return (
    <Sheet title={title} onClose={onClose} footer={button}>
      <View style={[styles.frame, { height: height * 0.6 }]}>
        <Viewfinder ref={shutter} shot={shot} onReady={() => setPhase('ready')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.row, overflow: 'hidden', backgroundColor: colors.ink },
});
