import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'navy' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
