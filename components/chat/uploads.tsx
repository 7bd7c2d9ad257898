import { useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton, ListRow, PendingMark } from '@/components/ui';
import { activeUpload, attachmentOf } from '@/lib/chat/uploader';
import { sizeLabel } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { toastRefusal, useEngine } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { useObservable } from '@/lib/use-observable';

/** This chat's files that are on their way. Each becomes a message once the server has it. */
export function Uploads({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const engine = useEngine();
  const records = useSyncExternalStore(engine.subscribe, engine.records);
  const active = useObservable(activeUpload);
  const waiting = records.flatMap((record) => {
    const file = attachmentOf(record);
    const onItsWay = file?.roomId === roomId && record.state === 'pending' && !record.uploaded;
    return onItsWay ? { ...file, clientId: record.clientId } : [];
  });
  if (waiting.length === 0) return null;

  return (
    <ScrollView style={styles.tray}>
      {waiting.map((file) => {
        const percent = active?.id === file.id ? active.percent : undefined;
        const state = percent === undefined ? t('common.pending') : t('chat.media.uploading', { percent });
        const cancel = () => engine.discard([file.clientId]).then(toastRefusal);
        return (
          <View key={file.id} testID="upload">
            <ListRow
              left={<PendingMark size={18} />}
              title={file.kind === 'voice' ? t('chat.message.voice') : file.name}
              subtitle={`${state} · ${sizeLabel(file)}`}
              actions={<IconButton icon="x" label={t('chat.media.cancelUpload')} onPress={cancel} />}
            />
            <View style={[styles.bar, { width: `${percent ?? 0}%` }]} />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { maxHeight: 140, paddingLeft: space.lg, borderRadius: radius.row, backgroundColor: colors.navyTint },
  bar: { height: 3, backgroundColor: colors.navy },
});
