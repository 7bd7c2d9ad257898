import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '@/lib/theme';

interface BubbleProps {
  mine: boolean;
  /** It mentions the reader, or is a request. */
  marked?: boolean;
  children: ReactNode;
}

export function Bubble({ mine, marked, children }: BubbleProps): ReactNode {
  return (
    <View style={[styles.bubble, mine ? styles.mine : styles.theirs, marked && styles.marked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1.5,
    ...shadows.card,
  },
  mine: { borderBottomRightRadius: 4, borderColor: colors.navySoft, backgroundColor: colors.navyTint },
  theirs: { borderBottomLeftRadius: 4, borderColor: colors.greyTint, backgroundColor: colors.surface },
  marked: { borderColor: colors.amber, backgroundColor: colors.amberTint },
});
