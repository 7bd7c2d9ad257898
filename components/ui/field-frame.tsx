import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { errorText } from '@/lib/form';
import { colors, radius, sizes, space } from '@/lib/theme';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** A sentence, or a schema's short key such as `bad_time`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="label" style={styles.inset}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="tag" color="crimson" role="alert" style={styles.inset}>
          {errorText(error)}
        </Text>
      ) : hint ? (
        <Text variant="caption" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  inset: { paddingHorizontal: space.md },
});

/** The white pill that inputs share. */
export const pillStyles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.navy, boxShadow: `0 0 0 1.5px ${colors.navy}` },
  invalid: { borderColor: colors.crimson, boxShadow: `0 0 0 1px ${colors.crimson}` },
  endButton: { marginRight: -space.md },
});
