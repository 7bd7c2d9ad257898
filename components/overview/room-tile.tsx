import { formatWon } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_TONES } from '@/components/board/status';
import { Text } from '@/components/ui';
import { TONE_INKS } from '@/components/ui/badge';
import { useTranslation } from '@/lib/i18n';
import type { Tile } from '@/lib/overview/overview';
import { colors, radius, space } from '@/lib/theme';

function InBrief({ label, status, stays, total }: Tile) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.briefHead}>
        <Text variant="label">{label}</Text>
        <Text variant="tag" color={TONE_INKS[STATUS_TONES[status]]} style={styles.tiny}>
          {total === null ? t(`board.status.${status}`) : formatWon(total)}
        </Text>
      </View>
      {stays.length > 0 && <Text style={styles.tiny}>{stays.map(({ name }) => name).join(', ')}</Text>}
    </>
  );
}

function InFull({ label, status, party, stays, total }: Tile) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <Text variant="heading" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text variant="tag" color={TONE_INKS[STATUS_TONES[status]]}>
          {total === null ? t(`board.status.${status}`) : formatWon(total)}
        </Text>
      </View>
      {party && (
        <Text variant="caption" style={styles.small}>
          {[party.handler, t('board.guests', { count: party.headcount }), party.checkIn]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
      {stays.map(({ id, name, minutes, amount }) => (
        <View key={id} style={styles.line}>
          <Text variant="tag" color="ink" numberOfLines={1} style={styles.label}>
            {name}
          </Text>
          <Text variant="caption" style={styles.small}>
            {t('overview.minutes', { count: minutes })}
            {amount !== null && ` ${formatWon(amount)}`}
          </Text>
        </View>
      ))}
    </>
  );
}

export function RoomTile({ tile, brief }: { tile: Tile; brief: boolean }): ReactNode {
  return (
    <View style={[styles.tile, brief && styles.brief, styles[tile.status]]} testID="overview-room">
      {brief ? <InBrief {...tile} /> : <InFull {...tile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surfaceTint },
  occupied: { borderColor: colors.crimson, borderLeftWidth: 4 },
  cleaning: { borderColor: colors.amber, borderLeftWidth: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  brief: { paddingHorizontal: 3, paddingVertical: 2 },
  briefHead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 2,
  },
  tiny: { fontSize: 12, lineHeight: 14 },
  small: { fontSize: 13, lineHeight: 17 },
});
