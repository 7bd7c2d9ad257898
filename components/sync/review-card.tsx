import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Notice, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { describeOp, describeStay, describeTapTime } from '@/lib/review/describe';
import type { ReviewItem } from '@/lib/review/items';
import { useFixes, useReviewVerbs } from '@/lib/review/use-review';
import { refusalText, toastRefusal, useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { FixRoomSheet } from './fix-room-sheet';
import { FixTimesSheet } from './fix-times-sheet';
import { OpList } from './op-list';

export function ReviewCard({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  const { quick, work, rooms } = useFixes(item);
  const { retry, replace, discard } = useReviewVerbs();
  const [fixing, setFixing] = useState(false);
  const { kind, head, ops } = item;
  const lost = kind === 'lost';
  const close = (): void => setFixing(false);

  const why = head.refusal
    ? refusalText(head.refusal)
    : t(lost ? 'sync.lostWhy' : 'sync.flaggedWhy', { attempts: head.attempts });

  return (
    <Card stripe={kind === 'refused' ? 'crimson' : 'amber'} testID="review-item">
      <View style={styles.top}>
        <Badge tone={kind === 'refused' ? 'crimson' : 'amber'} label={t(`sync.kinds.${kind}`)} />
        <Text variant="caption">{describeTapTime(head, timezone)}</Text>
      </View>
      <Text variant="strong" role="heading" aria-level={2} numberOfLines={4} style={styles.what}>
        {lost ? t('sync.lostTitle', { count: ops.length }) : describeOp(head)}
      </Text>
      <Notice text={why} />
      {lost ? <OpList ops={ops} /> : <OpList title={t('sync.dependants')} ops={ops.slice(1)} />}
      {quick && (
        <View style={styles.offer}>
          {work?.stays.map((stay) => (
            <Text key={stay.id} color="navy">
              {describeStay(stay, timezone)}
            </Text>
          ))}
          <Button
            compact
            icon="check"
            label={t(`sync.quick.${quick.kind}`)}
            onPress={() => replace(item, quick.intents).then(toastRefusal)}
          />
        </View>
      )}
      <View style={styles.verbs}>
        <Button
          compact
          variant={quick ? 'secondary' : 'primary'}
          label={t(lost ? 'sync.resend' : 'sync.retry')}
          onPress={() => retry(item)}
        />
        {(rooms ?? work) && (
          <Button compact variant="secondary" label={t('sync.fix')} onPress={() => setFixing(true)} />
        )}
        <Button compact variant="quiet" label={t('sync.discard')} onPress={() => discard(item)} />
      </View>
      {fixing && rooms && <FixRoomSheet item={item} rooms={rooms} onClose={close} />}
      {fixing && !rooms && work && <FixTimesSheet item={item} work={work} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  what: { fontSize: 18, lineHeight: 24 },
  offer: { gap: space.sm, padding: space.md, borderRadius: radius.row, backgroundColor: colors.navyTint },
  verbs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});
