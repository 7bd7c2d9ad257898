import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { TONE_INKS } from './badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  text: string;
  /** Crimson is for errors, and is announced. */
  tone?: Tone;
  icon?: IconName;
  right?: ReactNode;
}

/** A tinted sentence within a screen or sheet: a warning, a consequence or a failed save. */
export function Notice({ text, tone = 'amber', icon, right }: NoticeProps): ReactNode {
  const alarming = tone === 'crimson' || tone === 'amber';
  return (
    <View
      role={tone === 'crimson' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].ground }, tone === 'crimson' && styles.error]}
    >
      <Icon name={icon ?? (alarming ? 'alert-circle' : 'info')} size={18} color={TONE_INKS[tone]} />
      <Text color={TONE_INKS[tone]} style={styles.text}>
        {text}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
  },
  error: { borderWidth: 1, borderColor: tones.crimson.ink },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
});
