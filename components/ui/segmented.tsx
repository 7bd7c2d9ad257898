import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Tap } from './tap';
import { Text } from './text';

interface SegmentedProps<T extends string> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: NoInfer<T>): void;
  label?: string;
  /** For the crimson header. */
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<T extends string>({
  options,
  value,
  onChange,
  label,
  onDark,
  style,
}: SegmentedProps<T>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={[styles.well, onDark && styles.darkWell, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const inks = onDark ? (['white', 'crimson'] as const) : (['navy', 'white'] as const);
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && { backgroundColor: colors[inks[0]] }]}>
              <Text variant="strong" color={inks[selected ? 1 : 0]} numberOfLines={1} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  darkWell: { backgroundColor: colors.glaze, flexShrink: 1 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 15 },
});
