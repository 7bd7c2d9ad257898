import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const INKS = { primary: 'white', secondary: 'navy', danger: 'white', quiet: 'navy' } satisfies Record<
  string,
  ColorName
>;

export interface ButtonProps extends Omit<TapProps, 'children' | 'onPress'> {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const ink = INKS[variant];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, busy && styles.busy, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="heading" color={ink} center style={[styles.label, compact && styles.compactLabel]}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.lg },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
  primary: { backgroundColor: colors.navy },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.navy },
  danger: { backgroundColor: colors.crimson },
  quiet: { paddingHorizontal: space.md },
});
