import { intent, type ChatRoom } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Sheet, Tap, Text } from '@/components/ui';
import { summaryOf } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { MediaContent } from './media-content';
import { ReportCard } from './report-card';

export function PinnedBar({ room }: { room: ChatRoom }): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const [open, setOpen] = useState(false);
  const message = useRows((rows) => rows.get('messages', room.pinnedMessageId));
  if (!message) return null;
  const { kind, mediaKey, file, businessDate } = message;

  function unpin() {
    setOpen(false);
    void act(intent('chat_rooms', 'pin', { id: room.id, messageId: null }));
  }

  return (
    <>
      <Tap onPress={() => setOpen(true)} style={styles.bar} testID="pinned">
        <Icon name="bookmark" color="crimson" />
        <View style={styles.words}>
          <Text variant="label" color="crimson">
            {t('chat.message.pinned')}
          </Text>
          <Text numberOfLines={1}>{summaryOf(t, message)}</Text>
        </View>
      </Tap>
      {open && (
        <Sheet
          title={t('chat.message.pinned')}
          onClose={() => setOpen(false)}
          footer={<Button variant="secondary" label={t('chat.message.unpin')} onPress={unpin} />}
        >
          {mediaKey && file && <MediaContent kind={kind} stored={{ mediaKey, file }} />}
          {businessDate ? (
            <ReportCard date={businessDate} />
          ) : (
            <Text selectable>{summaryOf(t, message)}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  words: { flex: 1 },
});
