import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, sizes, space, type ColorName } from '@/lib/theme';

export interface CardProps extends ViewProps {
  /** The status stripe at the left edge. Say the status in words as well. */
  stripe?: ColorName;
  /** Less padding, for a card of ListRows. */
  list?: boolean;
}

export function Card({ stripe, list, style, children, ...rest }: CardProps): ReactNode {
  return (
    <View style={[styles.card, list && styles.list, stripe && styles.striped, style]} {...rest}>
      {stripe && (
        <View style={styles.clip}>
          <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    padding: space.lg,
    gap: space.sm,
    ...shadows.card,
  },
  list: { paddingVertical: space.sm, gap: 0 },
  striped: { paddingLeft: space.lg + sizes.stripe },
  clip: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.card - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { width: sizes.stripe, height: '100%' },
});
