import { formatClock, MINUTE } from '@sro/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useLayout } from '@/components/ui';
import { hourMarks, xOf, type Axis } from '@/lib/attendance/lane-geometry';
import type { LaneGroup, Night } from '@/lib/attendance/night';
import { useTranslation } from '@/lib/i18n';
import { Rect, Svg } from '@/lib/platform/svg';
import { useLive, useStore } from '@/lib/store';
import { colors, sizes, space } from '@/lib/theme';
import { DrawnText } from './drawn-text';
import { END_MARGIN, LaneRow, type LaneFrame } from './lane-row';
import type { Open } from './open';
import { useAfterwards } from './use-afterwards';
import { useScrollWindow } from './use-scroll-window';

const SCALE_HEIGHT = 26;
const HEADING_HEIGHT = 30;
/** With a mouse, lanes may be this close. */
const CLOSEST_LANES = 30;
const NOW_PILL = { width: 48, height: 22 };

/** The hours, and the time now. Labels that the pill would cover are left out. */
function Scale({ frame: { axis, left, width } }: { frame: LaneFrame }) {
  const { timezone } = useStore().store;
  const now = useLive((_rows, at) => (at >= axis.from && at <= axis.to ? at - (at % MINUTE) : null));
  const nowX = now === null ? null : left + xOf(axis, width, now);
  const y = NOW_PILL.height / 2;
  return (
    <View style={styles.scale}>
      <Svg width={left + width + END_MARGIN} height={SCALE_HEIGHT} aria-hidden>
        {hourMarks(axis, width, timezone).map(
          ({ x, label }) =>
            label !== null &&
            (nowX === null || Math.abs(left + x - nowX) > NOW_PILL.width - 6) && (
              <DrawnText key={x} x={left + x} y={y} size={13} face="regular" color="muted">
                {label}
              </DrawnText>
            ),
        )}
        {now !== null && nowX !== null && (
          <>
            <Rect x={nowX - NOW_PILL.width / 2} {...NOW_PILL} rx={y} fill={colors.navy} />
            <DrawnText x={nowX} y={y} size={13} face="bold" color="white">
              {formatClock(now, timezone)}
            </DrawnText>
          </>
        )}
      </Svg>
      {nowX !== null && <View testID="now-line" style={[styles.now, { left: nowX - 1 }]} />}
    </View>
  );
}

interface LanesViewProps {
  groups: LaneGroup[];
  axis: Axis;
  night: Night;
  open: Open;
}

export function LanesView({ groups, axis, night, open }: LanesViewProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  const { isCounter } = useLayout();
  const view = useScrollWindow();

  const people = groups.reduce((sum, group) => sum + group.personIds.length, 0);
  const share = Math.floor((view.height - groups.length * HEADING_HEIGHT) / people);
  const height = isCounter ? Math.min(sizes.touch, Math.max(CLOSEST_LANES, share)) : sizes.touch;
  const frame = useMemo(() => {
    const left = view.width < 400 ? 88 : 100;
    return { axis, inset: space.lg, left, width: view.width - left - END_MARGIN, height };
  }, [axis, view.width, height]);
  // A frame late, so that the rails beside the lanes show first.
  const isMeasured = useAfterwards(frame.width > 0);

  const drawn: ReactElement[] = [];
  let top = 0;
  for (const { key, name, personIds } of groups) {
    if (view.isNear(top, HEADING_HEIGHT)) {
      drawn.push(
        <Text key={key} variant="label" color="crimson" numberOfLines={1} style={[styles.heading, { top }]}>
          {name ?? t('common.noTeam')}
        </Text>,
      );
    }
    top += HEADING_HEIGHT;
    for (const id of personIds) {
      if (view.isNear(top, height)) {
        drawn.push(<LaneRow key={id} personId={id} night={night} frame={frame} top={top} open={open} />);
      }
      top += height;
    }
  }

  return (
    <View style={styles.lanes}>
      {isMeasured &&
        hourMarks(axis, frame.width, timezone).map(({ x }) => (
          <View key={x} style={[styles.hour, { left: frame.left + x }]} />
        ))}
      <ScrollView testID="lanes" keyboardShouldPersistTaps="handled" {...view.scrollProps}>
        <View style={{ height: top }}>{isMeasured && drawn}</View>
      </ScrollView>
      {isMeasured && <Scale frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, paddingTop: SCALE_HEIGHT },
  scale: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  hour: { position: 'absolute', top: SCALE_HEIGHT, bottom: 0, width: 1, backgroundColor: colors.greyTint },
  now: { position: 'absolute', top: NOW_PILL.height, bottom: 0, width: 2, backgroundColor: colors.navy },
  heading: { position: 'absolute', left: space.lg, right: space.lg, paddingTop: 10, fontSize: 14 },
});
