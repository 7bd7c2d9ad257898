import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled, style }: ToggleProps): ReactNode {
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb}>{value && <Icon name="check" size={14} />}</View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.navy, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
