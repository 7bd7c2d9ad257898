import { formatWon } from '@sro/domain';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useLayout } from '@/components/ui';
import { runningLabelFor } from '@/lib/board/views';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import type { Overview } from '@/lib/overview/overview';
import { useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { RoomTile } from './room-tile';

const TILE_WIDTH = { brief: 84, phone: 165, counter: 215 };
/** With more rooms than this, a phone's screen holds them only in brief. */
const ROOMS_IN_FULL = 10;
const GAP = 2;

/** What is saved or shared is this view itself, at its full height. */
export function OverviewPicture({ overview, ref }: { overview: Overview; ref: Ref<View> }): ReactNode {
  const { t, i18n } = useTranslation();
  const { store, me } = useStore();
  const { width, gutter, isCounter } = useLayout();
  const { date, clock, occupied, running, tiles, teams } = overview;
  const brief = !isCounter && tiles.length > ROOMS_IN_FULL;
  const tileWidth = TILE_WIDTH[isCounter ? 'counter' : brief ? 'brief' : 'phone'];
  const columns = Math.max(1, Math.floor((width - 2 * (gutter - GAP)) / tileWidth));
  const facts = [
    dateLabel(date, i18n.language),
    clock,
    t('board.summary.rooms', { occupied, rooms: tiles.length }),
    running !== null && t(`board.summary.${runningLabelFor(me.role)}`, { amount: formatWon(running) }),
  ];

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.picture, { paddingHorizontal: gutter - GAP }]}
      testID="overview-picture"
    >
      <View style={styles.head}>
        <Text variant={brief ? 'heading' : 'title'} color="crimson">
          {store.name}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <View style={styles.grid}>
        {teams.map((team) => (
          <View key={team.teamId} style={[styles.cell, styles.teamCell]}>
            <View style={styles.team} testID="overview-team">
              <Text variant="label" color="white">
                {team.name ?? t('common.noTeam')} {team.onDuty}/{team.total}
              </Text>
              <Text variant="caption" color="white" style={styles.small}>
                {t('overview.inRoom', { count: team.inRoom })} ·{' '}
                {t('overview.waiting', { count: team.waiting })}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <View key={tile.id} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
            <RoomTile tile={tile} brief={brief} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: space.sm, gap: space.xs, backgroundColor: colors.page },
  head: { paddingHorizontal: GAP + space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: GAP },
  teamCell: { flexGrow: 1, flexBasis: 165 },
  team: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.navy,
  },
  small: { fontSize: 13, lineHeight: 17 },
});
