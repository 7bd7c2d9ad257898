import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';

/** Short fields that share a line equally. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      {Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  part: { flex: 1 },
});
