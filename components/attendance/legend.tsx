import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { DutyCounts } from '@/lib/attendance/counts';
import { RING_PARTS, type RingPart } from '@/lib/attendance/ring-geometry';
import { useTranslation } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';

const INKS = { inRoom: 'crimson', waiting: 'navy', off: 'muted' } as const;

/** Round, square or an outline, as the tags are. */
export function StateGlyph({ part }: { part: RingPart }): ReactNode {
  return <View style={[styles.glyph, styles[part]]} />;
}

export function Legend({ counts }: { counts: DutyCounts }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend} testID="duty-counts">
      {RING_PARTS.map((part) => (
        <View key={part} style={styles.entry}>
          <StateGlyph part={part} />
          <Text variant="strong" color={INKS[part]} style={styles.words}>
            {t(`attendance.counts.${part}`, { count: counts[part] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingLeft: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { fontSize: 15 },
  glyph: { width: 12, height: 12 },
  inRoom: { borderRadius: radius.pill, backgroundColor: colors.crimson },
  waiting: { borderRadius: 1, backgroundColor: colors.navy },
  off: { borderRadius: 4, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.muted },
});
