import type { ReactNode } from 'react';
import type { Face } from '@/lib/attendance/fit-text';
import { SvgText } from '@/lib/platform/svg';
import { colors, fonts, type ColorName } from '@/lib/theme';

interface DrawnTextProps {
  x: number;
  /** The middle of the letters. */
  y: number;
  size: number;
  face: Face;
  color: ColorName;
  children: string | undefined;
}

/** Phones and browsers disagree on baseline alignment, so the baseline is placed by hand. */
const BASELINE = 0.34;

/** Centred text inside a drawing. */
export function DrawnText({ x, y, size, face, color, children }: DrawnTextProps): ReactNode {
  return (
    <SvgText
      {...fonts[face]}
      x={x}
      y={Math.round(y + size * BASELINE)}
      fontSize={size}
      fill={colors[color]}
      textAnchor="middle"
    >
      {children}
    </SvgText>
  );
}
