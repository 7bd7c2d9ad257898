import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useDesk, useIsPicked } from '@/lib/board/desk';
import type { Waiter } from '@/lib/board/waiting';
import { useTranslation } from '@/lib/i18n';
import { scrollAxis, unlayered } from '@/lib/platform/desktop';
import { colors, radius, sizes, space } from '@/lib/theme';
import { useDragging } from './drag';

/** In the phone's strip, in the drawer, or in the drawer of a dense board: one or two to a line. */
export type WaiterPlace = 'strip' | 'drawer' | 'dense' | 'paired';

interface WaiterPillProps extends Waiter {
  place: WaiterPlace;
  /** Enter would pick this name. */
  next?: boolean;
  onTapped?(): void;
}

export const WaiterPill = memo(function WaiterPill(props: WaiterPillProps): ReactNode {
  const { id, name, rank, minutes, place, next, onTapped } = props;
  const { t } = useTranslation();
  const desk = useDesk();
  const dragging = useDragging();
  const picked = useIsPicked(id);
  const wait = minutes === null ? t('board.waiting.overlong') : t('common.minutes', { count: minutes });
  const ink = picked ? 'white' : 'navy';
  const shape = [styles.pill, styles[place], next && styles.next, picked && styles.picked];

  const content = (
    <>
      <View style={[styles.rank, (place === 'dense' || place === 'paired') && styles.smallRank]}>
        {picked ? (
          <Icon name="check" size={16} />
        ) : (
          <Text variant="tag" color="navy">
            {rank}
          </Text>
        )}
      </View>
      <Text variant="strong" color={ink} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {next && <Icon name="corner-down-left" size={16} color={ink} />}
      <Text variant="caption" color={minutes === null && !picked ? 'amberInk' : ink} style={styles.wait}>
        {wait}
      </Text>
    </>
  );
  if (!desk.canWrite) {
    return (
      <View accessible testID="waiter" style={shape}>
        {content}
      </View>
    );
  }

  const touch = () => dragging.touch(id);
  const tap = () => {
    if (dragging.justDragged()) return;
    desk.toggle(id);
    onTapped?.();
  };
  return (
    <Tap
      testID="waiter"
      role="checkbox"
      aria-checked={picked}
      aria-label={`${name}, ${wait}`}
      onPointerDown={touch}
      onTouchStart={touch}
      onPress={tap}
      {...unlayered}
      style={[shape, scrollAxis(place === 'strip' ? 'x' : 'y')]}
    >
      {content}
    </Tap>
  );
});

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  strip: { maxWidth: 230, marginRight: space.sm },
  drawer: { marginBottom: space.sm },
  dense: { minHeight: 32, marginBottom: space.xs, paddingLeft: 2 },
  paired: {
    minHeight: 32,
    width: '49%',
    gap: space.xs,
    marginBottom: space.xs,
    paddingLeft: 2,
    paddingRight: space.sm,
  },
  next: { backgroundColor: colors.navySoft },
  picked: { backgroundColor: colors.navy },
  rank: {
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navyTint,
  },
  smallRank: { width: 24, height: 24 },
  name: { flexGrow: 1, flexShrink: 1 },
  wait: { flexShrink: 0 },
});
