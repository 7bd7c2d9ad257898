import { formatWon, queueOrder } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Tap, Text } from '@/components/ui';
import type { CardView, PartyView } from '@/lib/board/cards';
import { useDesk, useSomebodyPicked } from '@/lib/board/desk';
import { readyRoom } from '@/lib/board/plans';
import { runPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { unlayered } from '@/lib/platform/desktop';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

export function PartyLine({ party }: { party: PartyView }): ReactNode {
  const { t } = useTranslation();
  return (
    <View {...unlayered} style={styles.party}>
      <Text variant="caption" numberOfLines={1} style={styles.shrink}>
        {party.handler ?? t('board.noHandler')}
      </Text>
      <Icon name="users" size={12} color="muted" />
      <Text variant="caption">{`${party.headcount} · ${party.checkIn}`}</Text>
    </View>
  );
}

/** `lead` takes the place of the total's label on a dense card. */
export function TotalLine({ card, lead }: { card: CardView; lead?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const label = t(me.role === 'team_lead' ? 'board.teamTotal' : 'board.roomTotal');
  return (
    <View {...unlayered} style={[styles.total, !lead && styles.wrapping]}>
      {lead}
      <Text variant="caption" numberOfLines={1} style={[styles.totalLabel, !!lead && styles.fill]}>
        {card.finished > 0 ? t('board.finished', { count: card.finished }) : lead ? '' : label}
      </Text>
      <Text variant="figure" testID="room-total" style={styles.figure}>
        {formatWon(card.total)}
      </Text>
    </View>
  );
}

export function ReadyButton({ card }: { card: CardView }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  return <Button compact label={t('board.ready')} onPress={() => runPlan(store, () => readyRoom(card))} />;
}

/** The middle of an empty card: start it, or seat the first party in the queue. */
export function StartOffer({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  const next = useRows((rows) => queueOrder(rows.held('queue_entries', 'status', 'waiting'))[0]);
  return (
    <>
      <View {...unlayered} style={styles.start}>
        <Text variant="heading" center>{`+ ${t('board.startRoom')}`}</Text>
      </View>
      {next && (
        <Tap onPress={() => desk.seat(roomId, next.id)} style={styles.seat}>
          <Text variant="tag" color="navy" numberOfLines={1} style={styles.shrink}>
            {t('board.seat', { party: next.partyName })}
          </Text>
          <Icon name="users" size={12} />
          <Text variant="tag" color="navy">
            {next.headcount}
          </Text>
        </Tap>
      )}
    </>
  );
}

/** Rings a room that can take the picked people at once. Only this redraws when somebody is picked. */
export function TargetRing(): ReactNode {
  return useSomebodyPicked() ? <View style={styles.ring} /> : null;
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  party: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  total: { marginTop: 'auto', flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  totalLabel: { fontSize: 13 },
  figure: { marginLeft: 'auto', fontSize: 18, lineHeight: 22 },
  start: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.sm },
  seat: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.navyTint,
  },
  ring: {
    position: 'absolute',
    top: -3,
    right: -3,
    bottom: -3,
    left: -3,
    borderRadius: radius.card + 3,
    borderWidth: 3,
    borderColor: colors.navy,
    pointerEvents: 'none',
  },
});
