import { formatWon } from '@sro/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, PendingMark, Tap, Text } from '@/components/ui';
import type { ChipView } from '@/lib/board/cards';
import { useDesk } from '@/lib/board/desk';
import type { Density } from '@/lib/board/grid';
import { useTranslation } from '@/lib/i18n';
import { rightClick, unlayered } from '@/lib/platform/desktop';
import { usePending } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';

interface StayChipProps {
  roomId: string;
  chip: ChipView;
  density: Density;
  height: number;
}

/** A person in a room. The line along its foot fills up towards the next block. */
export const StayChip = memo(function StayChip({ roomId, chip, density, height }: StayChipProps): ReactNode {
  const { t } = useTranslation();
  const desk = useDesk();
  const pending = usePending('assignments', chip.id);
  const { id, name, fixed, warning } = chip;
  const [minutes, amount] = [t('common.minutes', { count: chip.minutes }), formatWon(chip.amount)];
  const note = fixed ? t('board.fixed') : warning && t('board.nextBlock', { count: chip.minutesLeft });
  const openMenu = () => desk.sheet.set({ kind: 'stay', assignmentId: id });
  const stacked = density === 'touch';
  const size = density === 'roomy' ? undefined : styles.small;

  return (
    <Tap
      testID="chip"
      aria-label={[name, minutes, amount, note, pending && t('common.pending')].filter(Boolean).join(', ')}
      onPress={() => desk.tapChip(roomId, id)}
      onLongPress={openMenu}
      {...rightClick(openMenu)}
      style={[styles.chip, !stacked && styles.line, warning && styles.warning, { minHeight: height }]}
    >
      <View {...unlayered} style={[styles.line, !stacked && styles.fill]}>
        <Text variant="strong" numberOfLines={1} style={[styles.name, size]}>
          {name}
        </Text>
        {pending && <PendingMark size={13} />}
        {warning && <Icon name="bell" size={13} color="amberInk" />}
        {fixed && <Icon name="lock" size={13} />}
      </View>
      <View {...unlayered} style={[styles.line, styles.figures]}>
        <Text color={warning ? 'amberInk' : 'muted'} style={size}>
          {minutes}
        </Text>
        <Text variant="strong" color={fixed ? 'navy' : 'crimson'} style={size}>
          {amount}
        </Text>
      </View>
      {!fixed && <View style={[styles.bar, warning && styles.late, { width: `${chip.fraction * 100}%` }]} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: 2,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.surfaceTint,
  },
  warning: { backgroundColor: colors.amberTint },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  fill: { flex: 1 },
  figures: { justifyContent: 'space-between', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  small: { fontSize: 14, lineHeight: 19 },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.crimson },
  late: { backgroundColor: colors.amber },
});
