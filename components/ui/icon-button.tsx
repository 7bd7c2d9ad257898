import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';

export interface IconButtonProps extends Omit<TapProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  color?: ColorName;
  ground?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  ground,
  size = 22,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={() => void onPress()}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
      {...rest}
    >
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}

/** The round crimson "+", for a Screen's `floating` slot. */
export function AddButton(props: Pick<IconButtonProps, 'label' | 'onPress' | 'testID'>): ReactNode {
  return <IconButton icon="plus" color="white" ground="crimson" size={28} style={styles.add} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  add: { width: 60, height: 60, ...shadows.floating },
});
