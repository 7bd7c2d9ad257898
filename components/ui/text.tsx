import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color, center, style, ...rest }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[
        styles.digits,
        styles[variant],
        color && { color: colors[color] },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  digits: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
