import { formatWon, type DayTotal } from '@sro/domain';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { axisTicks } from '@/lib/settlement/period';
import { colors, fonts } from '@/lib/theme';

const HEIGHT = 220;
const TOP = 12;
const BOTTOM = HEIGHT - 28;
const RIGHT_MARGIN = 24;
const DIGIT_WIDTH = 6.5;
const DATE_WIDTH = 72;
const MOST_DOTS = 45;
const lettering = { ...fonts.regular, fontSize: 13, fill: colors.muted };

export function PeriodChart({ days }: { days: DayTotal[] }): ReactNode {
  const { t, i18n } = useTranslation();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...days.map((day) => day.total));
  const ticks = axisTicks(highest);
  const ceiling = Math.max(...ticks);
  const left = formatWon(ceiling).length * DIGIT_WIDTH + 14;
  const right = width - RIGHT_MARGIN;

  const x = (index: number) => left + (right - left) * (days.length > 1 ? index / (days.length - 1) : 0.5);
  const y = (amount: number) => BOTTOM - ((BOTTOM - TOP) * amount) / ceiling;
  const points = days.map((day, index) => `${x(index)},${y(day.total)}`).join(' ');
  const datedEvery = Math.ceil((days.length * DATE_WIDTH) / Math.max(right - left, DATE_WIDTH));
  const dates = days.map((day) => dateLabel(day.businessDate, i18n.language, 'short'));

  return (
    <View
      accessible
      role="img"
      aria-label={t('settlement.period.chart', {
        from: dates[0],
        to: dates.at(-1),
        highest: formatWon(highest),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={`${x(0)},${BOTTOM} ${points} ${x(days.length - 1)},${BOTTOM}`}
            fill={colors.surfaceTint}
          />
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={colors.track} />
              <SvgText x={left - 10} y={y(tick) + 4} textAnchor="end" {...lettering}>
                {formatWon(tick)}
              </SvgText>
            </Fragment>
          ))}
          <Polyline
            points={points}
            fill="none"
            stroke={colors.crimson}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {days.map((day, index) => (
            <Fragment key={day.businessDate}>
              {days.length <= MOST_DOTS && (
                <Circle cx={x(index)} cy={y(day.total)} r={3.5} fill={colors.crimson} />
              )}
              {index % datedEvery === 0 && (
                <SvgText x={x(index)} y={HEIGHT - 6} textAnchor="middle" {...lettering}>
                  {dates[index]}
                </SvgText>
              )}
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
