import type { ReactNode } from 'react';
import type { DutyCounts } from '@/lib/attendance/counts';
import { fitLine } from '@/lib/attendance/fit-text';
import { arcPath, ringSlices } from '@/lib/attendance/ring-geometry';
import { useTranslation } from '@/lib/i18n';
import { Circle, Path, Svg } from '@/lib/platform/svg';
import { colors } from '@/lib/theme';
import { DrawnText } from './drawn-text';

/** Each state has a thickness as well as a colour. */
const PARTS = {
  inRoom: { color: colors.crimson, thickness: 1 },
  waiting: { color: colors.navy, thickness: 0.62 },
  off: { color: colors.track, thickness: 0.3 },
};

/** A team's people by state, around the number on duty. */
export function TeamRing({ counts, size }: { counts: DutyCounts; size: number }): ReactNode {
  const { t } = useTranslation();
  const middle = size / 2;
  const stroke = Math.round(size * 0.125);
  const radius = middle - stroke / 2;
  const figure = fitLine(String(counts.onDuty), {
    width: size * 0.6,
    face: 'serif',
    size: size * 0.34,
    minSize: 11,
  });
  const total = fitLine(t('attendance.counts.of', { total: counts.total }), {
    width: size * 0.56,
    face: 'regular',
    size: Math.max(11, Math.round(size * 0.135)),
    minSize: 9,
  });
  return (
    <Svg width={size} height={size} aria-hidden>
      {counts.total === 0 && (
        <Circle
          cx={middle}
          cy={middle}
          r={radius}
          fill="none"
          stroke={colors.slot}
          strokeWidth={2}
          strokeDasharray="4 4"
        />
      )}
      {ringSlices(counts).map(({ part, from, to }, index) => (
        <Path
          key={index}
          d={arcPath(middle, middle, radius, from, to)}
          fill="none"
          stroke={PARTS[part].color}
          strokeWidth={stroke * PARTS[part].thickness}
        />
      ))}
      <DrawnText x={middle} y={size * 0.42} size={figure.size} face="serif" color="navy">
        {figure.lines[0]}
      </DrawnText>
      <DrawnText x={middle} y={size * 0.67} size={total.size} face="regular" color="muted">
        {total.lines[0]}
      </DrawnText>
    </Svg>
  );
}
