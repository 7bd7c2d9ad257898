import { businessDateOf, formatClock, minutesBetween, storeOf, toMs, type QueueEntry } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Icon, PendingMark, Tap, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { momentLabel } from '@/lib/i18n/moments';
import type { Party } from '@/lib/queue/queue-view';
import { useLive, usePending } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

interface PartyCardProps {
  party: Party;
  place: number;
  handle?: ReactNode;
  onEdit?(): void;
  onSeat?(): void;
}

function PartyStatus({ entry }: { entry: QueueEntry }) {
  const { t, i18n } = useTranslation();
  const { reservedAt, createdAt } = entry;
  const { label, due } = useLive((rows, now) => {
    if (!reservedAt)
      return { label: t('queue.waiting', { count: minutesBetween(createdAt, now) }), due: false };
    const store = storeOf(rows);
    const tonight = businessDateOf(reservedAt, store) === businessDateOf(now, store);
    const time = tonight
      ? formatClock(reservedAt, store.timezone)
      : momentLabel(reservedAt, store.timezone, i18n.language);
    const isDue = toMs(reservedAt) <= now;
    return { label: t(isDue ? 'queue.due' : 'queue.reserved', { time }), due: isDue };
  });
  return <Badge label={label} tone={due ? 'amber' : reservedAt ? 'navy' : 'grey'} />;
}

export function PartyCard({
  party: { entry, handler },
  place,
  handle,
  onEdit,
  onSeat,
}: PartyCardProps): ReactNode {
  const { t } = useTranslation();
  const pending = usePending('queue_entries', entry.id);
  const name = entry.partyName;
  const facts = (
    <>
      <View style={styles.place}>
        <Text variant="strong" color="navy">
          {place + 1}
        </Text>
      </View>
      <View style={styles.words}>
        <View style={styles.name}>
          <Text variant="strong" numberOfLines={2} style={styles.shrink} testID="party-name">
            {name}
          </Text>
          {onEdit && <Icon name="edit-2" size={13} color="muted" />}
          {pending && <PendingMark />}
        </View>
        <Text variant="caption">
          {[t('queue.guests', { count: entry.headcount }), handler].filter(Boolean).join(' · ')}
        </Text>
        <PartyStatus entry={entry} />
      </View>
    </>
  );

  return (
    <Card style={[styles.card, handle ? styles.handled : null]} testID="party">
      {handle}
      {onEdit ? (
        <Tap accessibilityHint={t('queue.edit')} onPress={onEdit} style={styles.facts}>
          {facts}
        </Tap>
      ) : (
        <View style={styles.facts}>{facts}</View>
      )}
      {onSeat && (
        <Button
          compact
          label={t('queue.seat')}
          aria-label={t('queue.seatParty', { name })}
          onPress={onSeat}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.md },
  handled: { paddingLeft: 0 },
  facts: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  place: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: radius.pill,
    backgroundColor: colors.navyTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
});
