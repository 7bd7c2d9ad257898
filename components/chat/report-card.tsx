import { formatWon, intent, isManager, type BusinessDate, type DayReport } from '@sro/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Fact, ListRow, Notice, Sheet, Text } from '@/components/ui';
import { chatLines, type ChatLine } from '@/lib/chat/chat-list';
import { openChat } from '@/lib/chat/use-start-chat';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';

/** The message holds only the date. The figures are those that the reader's own role may see. */
export function ReportCard({ date }: { date: BusinessDate }): ReactNode {
  const { t, i18n } = useTranslation();
  const { api, me } = useStore();
  const version = useRows((rows) => rows.held('day_closes', 'businessDate', date)[0]?.updatedAt);
  const { data, isError } = useQuery({
    queryKey: ['report-card', date, version],
    queryFn: () => api.get<DayReport>(`/reports/days/${date}`),
  });
  const totalLabel = t(isManager(me.role) ? 'chat.card.total' : 'chat.card.yourPart');
  return (
    <View style={styles.card} testID="report-card">
      <Text variant="heading">{t('chat.card.title', { date: dateLabel(date, i18n.language) })}</Text>
      {!data && <Text variant="caption">{t(isError ? 'chat.card.failed' : 'common.loading')}</Text>}
      {data?.status === 'draft' && <Notice icon="unlock" text={t('chat.card.reopened')} />}
      {data && <Fact strong label={totalLabel} value={formatWon(data.total)} />}
      {me.role !== 'staff' &&
        data?.byTeam.map(({ id, name, amount }) => (
          <View key={id} style={styles.line}>
            <Text style={styles.name}>{id ? name : t('common.noTeam')}</Text>
            <Text variant="strong">{formatWon(amount)}</Text>
          </View>
        ))}
    </View>
  );
}

export function ShareToChat({ date }: { date: BusinessDate }): ReactNode {
  const { t } = useTranslation();
  const { me, act, newId } = useStore();
  const [open, setOpen] = useState(false);
  const chats = useRows((rows) =>
    chatLines(rows, me.id).filter(({ kind }) => kind === 'team' || kind === 'store'),
  );

  async function share({ id: roomId, title }: ChatLine) {
    setOpen(false);
    const card = intent('messages', 'send', { id: newId(), roomId, kind: 'report_card', businessDate: date });
    if (!(await act(card)).ok) return;
    const action = { label: t('chat.notifications.open'), run: () => openChat(roomId) };
    showToast({ tone: 'success', text: t('chat.card.shared', { name: title }), action });
  }

  return (
    <>
      <Button icon="share-2" label={t('chat.card.share')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('chat.card.share')} onClose={() => setOpen(false)}>
          {chats.map((chat) => (
            <ListRow
              key={chat.id}
              title={chat.title}
              subtitle={t(`chat.kinds.${chat.kind}`)}
              onPress={() => share(chat)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: 260, maxWidth: '100%', gap: space.sm },
  line: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  name: { flex: 1 },
});
