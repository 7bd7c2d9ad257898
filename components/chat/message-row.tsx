import { formatClock, memberName, type Message } from '@sro/domain';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { IconButton, PendingMark, Text } from '@/components/ui';
import { readCount } from '@/lib/chat/conversation';
import { useQuoted } from '@/lib/chat/use-messages';
import { summaryOf } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { usePending, useRows, useStore } from '@/lib/store';
import { colors, space } from '@/lib/theme';
import { Bubble } from './bubble';
import { MediaContent } from './media-content';
import { Reactions } from './reactions';
import { ReportCard } from './report-card';

function Quote({ roomId, id }: { roomId: string; id: string }) {
  const { t } = useTranslation();
  const quoted = useQuoted(roomId, id);
  const name = useRows((rows) => quoted && memberName(rows, quoted.senderId));
  return (
    <Text variant="caption" numberOfLines={2} style={styles.quote}>
      {quoted ? `${name}: ${summaryOf(t, quoted)}` : t('chat.message.unavailable')}
    </Text>
  );
}

interface MessageRowProps {
  message: Message;
  onMenu(message: Message): void;
  onOpen?(message: Message): void;
}

export function MessageRow({ message, onMenu, onOpen }: MessageRowProps): ReactNode {
  const { id, roomId, senderId, replyToId, mediaKey, file, businessDate, request, body } = message;
  const { t } = useTranslation();
  const { me, store } = useStore();
  const sender = useRows((rows) => memberName(rows, senderId));
  const readers = useRows((rows) => readCount(rows, message));
  const pending = usePending('messages', id);
  const mine = senderId === me.id;
  const openMenu = () => onMenu(message);
  const open = onOpen && (() => onOpen(message));
  const held = useRef(false);
  // A browser would turn the lifting of the finger into a click on the menu that has opened under it.
  const hold: PressableProps = {
    onPressIn: () => (held.current = false),
    onLongPress() {
      held.current = true;
      openMenu();
    },
    onTouchEnd: (event) => held.current && event.preventDefault(),
  };

  return (
    <View style={[styles.message, mine && styles.mine]} testID="message">
      {!mine && (
        <Text variant="tag" color="navy" numberOfLines={1} style={styles.sender}>
          {sender}
        </Text>
      )}
      <View style={[styles.line, mine && styles.mirrored]}>
        <Pressable accessible={false} tabIndex={-1} {...hold} onPress={open} style={styles.hold}>
          <Bubble mine={mine} marked={!mine && (!!request || message.mentions.includes(me.id))}>
            {replyToId && <Quote roomId={roomId} id={replyToId} />}
            {mediaKey && file && <MediaContent key={id} kind={message.kind} stored={{ mediaKey, file }} />}
            {businessDate ? (
              <ReportCard date={businessDate} />
            ) : (
              body !== '' && <Text variant={request ? 'strong' : 'body'}>{summaryOf(t, message)}</Text>
            )}
            <View style={styles.foot}>
              {readers > 0 && (
                <Text variant="caption" color="navy" style={styles.small}>
                  {t('chat.message.readBy', { count: readers })}
                </Text>
              )}
              <Text variant="caption" style={styles.small}>
                {formatClock(message.createdAt, store.timezone)}
              </Text>
              {pending && <PendingMark />}
            </View>
          </Bubble>
        </Pressable>
        <IconButton
          icon="more-horizontal"
          size={18}
          color="muted"
          label={t('chat.message.options')}
          onPress={openMenu}
        />
        {open && (
          <IconButton icon="corner-down-right" size={18} label={t('chat.search.open')} onPress={open} />
        )}
      </View>
      <Reactions messageId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2, paddingVertical: 5 },
  mine: { alignItems: 'flex-end' },
  sender: { maxWidth: '80%', paddingLeft: space.md },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-end' },
  mirrored: { flexDirection: 'row-reverse' },
  hold: { flexShrink: 1, maxWidth: 560, cursor: 'auto' },
  quote: { paddingLeft: space.sm, borderLeftWidth: 3, borderLeftColor: colors.outline },
  foot: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  small: { fontSize: 12, lineHeight: 15 },
});
