import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Text } from './text';

interface SectionProps {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}

export function Section({ title, right, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
});
