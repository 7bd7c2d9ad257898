import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Text } from './text';

interface FactProps {
  label: string;
  value: string;
  /** Larger, for a total. */
  strong?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A white label-and-value pill. */
export function Fact({ label, value, strong, style, testID }: FactProps): ReactNode {
  return (
    <View style={[styles.fact, style]} testID={testID}>
      <Text variant="label">{label}</Text>
      <Text variant={strong ? 'figure' : 'strong'} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1, textAlign: 'right' },
});
