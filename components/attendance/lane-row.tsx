import { formatClock, MINUTE } from '@sro/domain';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { fitLine } from '@/lib/attendance/fit-text';
import { barsOf, type Axis, type Bar } from '@/lib/attendance/lane-geometry';
import { laneOf, type Night } from '@/lib/attendance/night';
import { useTranslation } from '@/lib/i18n';
import { Path, Rect, Svg } from '@/lib/platform/svg';
import { useLateLive, useStore } from '@/lib/store';
import { colors } from '@/lib/theme';
import { DrawnText } from './drawn-text';
import type { Open } from './open';

/** The measures that all lanes share. */
export interface LaneFrame {
  axis: Axis;
  /** Where the names begin, where the track begins, and how long it is. */
  inset: number;
  left: number;
  width: number;
  height: number;
}

/** Kept free after the track. */
export const END_MARGIN = 26;
const STAY_HEIGHT = 22;
const NARROWEST_TARGET = 24;

function StayBar({ stay, y }: { stay: Bar & { room: string; end: number | null }; y: number }) {
  const isRunning = stay.end === null;
  const label = fitLine(stay.room, { width: stay.width - 4, face: 'bold', size: 13, minSize: 11 });
  // A stay that has just begun is too short for its room, which then stands after the line for now.
  const after = fitLine(stay.room, { width: END_MARGIN - 4, face: 'bold', size: 13, minSize: 11 });
  const isBeside = isRunning && stay.width < END_MARGIN && label.lines[0] !== stay.room;
  // A hairline of the card shows between the two legs of a move.
  const gap = stay.width > 6 ? 1 : 0;
  return (
    <>
      <Rect
        x={stay.x + gap}
        y={y - STAY_HEIGHT / 2}
        width={stay.width - gap}
        height={STAY_HEIGHT}
        rx={Math.min(7, stay.width / 2)}
        fill={isRunning ? colors.crimson : colors.crimsonSoft}
      />
      {isBeside ? (
        <DrawnText
          x={stay.x + stay.width + END_MARGIN / 2 + 2}
          y={y}
          size={after.size}
          face="bold"
          color="crimson"
        >
          {after.lines[0]}
        </DrawnText>
      ) : (
        !label.lines[0]?.startsWith('…') && (
          <DrawnText
            x={stay.x + stay.width / 2}
            y={y}
            size={label.size}
            face="bold"
            color={isRunning ? 'white' : 'crimson'}
          >
            {label.lines[0]}
          </DrawnText>
        )
      )}
    </>
  );
}

interface LaneRowProps {
  personId: string;
  night: Night;
  frame: LaneFrame;
  top: number;
  open: Open;
}

/** One person's night: the shift as a line, and each stay as a bar that opens it. */
export const LaneRow = memo(function LaneRow({ personId, night, frame, top, open }: LaneRowProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  const { axis, inset, left, width, height } = frame;
  const lane = useLateLive((rows, now) => {
    const { name, shifts, stays } = laneOf(rows, personId, night, now);
    const minute = now - (now % MINUTE);
    return { name, shifts: barsOf(shifts, axis, width, minute), stays: barsOf(stays, axis, width, minute) };
  });
  const y = height / 2;
  const clock = (at: number | null) =>
    at === null ? t('attendance.tonight.now') : formatClock(at, timezone);
  const shiftWords = lane.shifts.map(({ start, end, doubtful }) =>
    t('attendance.person.shift', {
      from: clock(start),
      to: doubtful ? t('attendance.person.noEnd') : clock(end),
    }),
  );

  return (
    <View testID="lane" style={[styles.lane, { top, height }]}>
      <Tap
        aria-label={[t('attendance.tonight.laneOf', { name: lane.name }), ...shiftWords].join(', ')}
        onPress={() => open({ kind: 'person', id: personId, date: night.live ? undefined : night.first })}
        style={[styles.name, { marginLeft: inset, width: left - inset }]}
      >
        <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.nameText}>
          {lane.name}
        </Text>
      </Tap>
      <Svg width={width + END_MARGIN} height={height} aria-hidden>
        {lane.shifts.map(({ id, x, width: length, end, doubtful }) => (
          <Fragment key={id}>
            <Path
              d={`M${x} ${y}h${length}`}
              stroke={doubtful ? colors.amber : colors.navySoft}
              strokeWidth={doubtful ? 3 : 6}
              strokeDasharray={doubtful ? '5 4' : undefined}
            />
            <Path
              d={`M${x + 1} ${y - 5}v10${end === null ? '' : `M${x + length - 1} ${y - 5}v10`}`}
              stroke={colors.outline}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Fragment>
        ))}
        {lane.stays.map((stay) => (
          <StayBar key={stay.id} stay={stay} y={y} />
        ))}
      </Svg>
      {lane.stays.map(({ id, room, start, end, x, width: length }) => {
        const spare = Math.max(0, NARROWEST_TARGET - length);
        return (
          <Tap
            key={id}
            aria-label={t('attendance.tonight.stay', {
              name: lane.name,
              room,
              from: clock(start),
              to: clock(end),
            })}
            onPress={() => open({ kind: 'stay', id })}
            style={[
              styles.stay,
              { left: left + x - spare / 2, width: length + spare, zIndex: Math.ceil(spare) },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  name: { justifyContent: 'center', paddingRight: 6 },
  nameText: { fontSize: 15 },
  stay: { position: 'absolute', top: 0, bottom: 0, borderRadius: 7, backgroundColor: 'transparent' },
});
