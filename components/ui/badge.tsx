import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tones, type ColorName, type Tone } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const TONE_INKS: Record<Tone, ColorName> = {
  crimson: 'crimson',
  navy: 'navy',
  amber: 'amberInk',
  green: 'green',
  grey: 'muted',
  white: 'crimson',
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'navy', icon, style }: BadgeProps): ReactNode {
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
        {icon && <Icon name={icon} size={12} color={TONE_INKS[tone]} />}
        <Text variant="tag" color={TONE_INKS[tone]} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  /** There are more than were counted. */
  more?: boolean;
  /** White, for crimson and navy grounds; otherwise crimson. */
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, more, onDark, style }: CountBadgeProps): ReactNode {
  return (
    <View style={[styles.count, { backgroundColor: onDark ? tones.white.ground : tones.white.ink }, style]}>
      <Text variant="tag" color={onDark ? 'crimson' : 'white'}>
        {count > 99 ? '99+' : `${count}${more ? '+' : ''}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 21,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
  },
});
