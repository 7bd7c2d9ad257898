import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';

const ARCH = 'M0 84V28a28 28 0 0 1 56 0v56z';

/** A corridor of doors: occupied ones carry a running clock, the empty ones are dashed. */
const DOORS = [null, 'M28 19v11l-8 4', 'M28 19v11l8 5', 'M28 19v11h10', null];

function Corridor({ height }: { height: number }) {
  return (
    <Svg width="100%" height={height} viewBox="0 0 356 96" aria-hidden>
      {DOORS.map((hands, index) => (
        <G key={index} transform={`translate(${10 + index * 70} 4)`}>
          {hands ? (
            <>
              <Path d={ARCH} fill={index === 2 ? colors.page : colors.crimsonSoft} />
              <Circle cx={28} cy={30} r={17} fill={colors.navy} />
              <Path
                d={hands}
                fill="none"
                stroke={colors.page}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Circle cx={45} cy={62} r={3.5} fill={colors.navy} />
            </>
          ) : (
            <Path
              d={ARCH}
              fill={colors.glaze}
              stroke={colors.crimsonSoft}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          )}
        </G>
      ))}
      <Rect x={0} y={86} width={356} height={7} rx={3.5} fill={colors.page} />
    </Svg>
  );
}

export function Brand({ large }: { large: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.panel, large && styles.largePanel]}>
      <Corridor height={large ? 130 : 68} />
      <View style={large && styles.largeWords}>
        <Text variant={large ? 'display' : 'title'} color="white" center>
          {t('common.appName')}
        </Text>
        <Text variant={large ? 'body' : 'caption'} color="page" center>
          {t('account.tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: 20,
    gap: space.md,
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.crimson,
    ...shadows.floating,
  },
  largePanel: { flex: 1, minHeight: 520, padding: 40, gap: space.xxl },
  largeWords: { gap: space.sm },
});
