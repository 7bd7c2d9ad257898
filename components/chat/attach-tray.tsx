import type { MediaKind } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type IconName } from '@/components/ui';
import { explainRefusal } from '@/lib/chat/permissions';
import type { Attach } from '@/lib/chat/use-attach';
import { useTranslation } from '@/lib/i18n';
import { hasCamera, openCamera, type Shot } from '@/lib/platform/camera';
import { pickDocument, pickPhotoOrVideo, type PickedFile } from '@/lib/platform/pick-file';
import { startRecorder } from '@/lib/platform/recorder';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { CameraSheet } from './camera-sheet';
import { takeOf, VoiceRecorder, type Take } from './voice-recorder';

export function AttachTray({ attach }: { attach: Attach }): ReactNode {
  const { t } = useTranslation();
  const [shot, setShot] = useState<Shot>();
  const [take, setTake] = useState<Take>();
  const [busy, setBusy] = useState(false);
  const failed = () => showToast({ tone: 'error', text: t('chat.media.pickFailed') });

  function send(picked: Promise<PickedFile | null>, kind?: MediaKind) {
    const kindOf = ({ mimeType }: PickedFile) => kind ?? (mimeType.startsWith('video/') ? 'video' : 'image');
    picked.then((file) => file && attach(file, kindOf(file))).catch(failed);
  }

  async function shoot(wanted: Shot) {
    const answer = await openCamera(wanted);
    if (answer === 'allowed') setShot(wanted);
    else if ('refused' in answer) await explainRefusal(answer.refused);
    else if (answer.file) await attach(answer.file, wanted);
  }

  async function record() {
    setBusy(true);
    const recorder = await startRecorder().finally(() => setBusy(false));
    if (recorder === 'refused') await explainRefusal('microphone');
    else if (recorder === 'insecure') showToast({ tone: 'warning', text: t('chat.media.insecure') });
    else setTake(takeOf(recorder));
  }

  if (take)
    return (
      <VoiceRecorder take={take} onSend={(file) => send(file, 'voice')} onClose={() => setTake(undefined)} />
    );

  const choice = (icon: IconName, label: string, run: () => unknown) => (
    <Button
      compact
      variant="secondary"
      icon={icon}
      label={label}
      disabled={busy}
      onPress={run}
      style={styles.choice}
    />
  );
  return (
    <View style={styles.tray}>
      {choice('image', t('chat.media.library'), () => send(pickPhotoOrVideo()))}
      {choice('file', t('chat.message.file'), () => send(pickDocument(), 'file'))}
      {hasCamera() && choice('camera', t('chat.media.takePhoto'), () => shoot('image').catch(failed))}
      {hasCamera() && choice('video', t('chat.media.recordVideo'), () => shoot('video').catch(failed))}
      {choice('mic', t('chat.media.recordVoice'), () => record().catch(failed))}
      {shot && (
        <CameraSheet shot={shot} onShot={(file) => send(file, shot)} onClose={() => setShot(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1 },
});
