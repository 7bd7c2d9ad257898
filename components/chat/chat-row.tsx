import { businessDateOf, formatClock, memberName } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Tap, Text } from '@/components/ui';
import type { ChatLine } from '@/lib/chat/chat-list';
import { openChat } from '@/lib/chat/use-start-chat';
import { summaryOf } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

const ICONS = { store: 'home', team: 'flag', direct: 'user', group: 'users' } as const;

export function ChatRow({ line }: { line: ChatLine }): ReactNode {
  const { id, kind, title, latest, unread, moreUnread } = line;
  const { t, i18n } = useTranslation();
  const { store, now } = useStore();
  const sender = useRows((rows) =>
    latest && kind !== 'direct' ? `${memberName(rows, latest.senderId)}: ` : '',
  );
  const timeOf = (at: string) =>
    businessDateOf(at, store) === businessDateOf(now(), store)
      ? formatClock(at, store.timezone)
      : instantDateLabel(at, store.timezone, i18n.language, 'short');

  return (
    <Tap onPress={() => openChat(id)} style={styles.row} testID="chat-row">
      <View style={[styles.disc, kind === 'store' && styles.storeDisc]}>
        <Icon name={ICONS[kind]} color={kind === 'store' ? 'white' : 'navy'} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color={unread > 0 ? 'ink' : 'muted'} numberOfLines={1}>
          {latest ? sender + summaryOf(t, latest) : t('chat.empty')}
        </Text>
      </View>
      <View style={styles.end}>
        <Text variant="caption">{latest ? timeOf(latest.createdAt) : t(`chat.kinds.${kind}`)}</Text>
        {unread > 0 && (
          <View accessible role="img" aria-label={t('common.unread', { count: unread })}>
            <CountBadge count={unread} more={moreUnread} />
          </View>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    backgroundColor: colors.navyTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  storeDisc: { backgroundColor: colors.crimson },
  words: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2 },
});
