import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { colors, radius, sizes, space } from '@/lib/theme';

interface FileLineProps {
  icon: IconName;
  /** What a tap does. */
  label: string;
  title: string;
  detail: string;
  /** A spinner shows until it settles. */
  onPress(): unknown;
}

export function FileLine({ icon, label, title, detail, onPress }: FileLineProps): ReactNode {
  const [busy, setBusy] = useState(false);
  function press() {
    setBusy(true);
    void Promise.resolve(onPress()).finally(() => setBusy(false));
  }
  return (
    <View style={styles.line}>
      <Tap aria-label={label} disabled={busy} onPress={press} style={styles.disc}>
        {busy ? <ActivityIndicator color={colors.white} /> : <Icon name={icon} color="white" />}
      </Tap>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flexShrink: 1 },
});
