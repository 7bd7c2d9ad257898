import type { StaffProfile } from '@sro/domain';

export const NARROWEST_TAG = 56;
export const SMALLEST_TYPE = 11;

/** One tag's measures. `y` runs from the top of its box, where the hook sits on the rail. */
export interface TagShape {
  width: number;
  air: number;
  height: number;
  /** From one tag's left edge to the next one's. */
  pitch: number;
  /** The middle of the rail. */
  railY: number;
  /** The top of the body, and where it reaches its full width. */
  top: number;
  shoulder: number;
  /** The bottom of the short body of someone who is off. */
  offBottom: number;
  eyeletY: number;
  nameY: number;
  nameSize: number;
  /** For a long name, which may take two lines. */
  smallNameSize: number;
  dialY: number;
  dialRadius: number;
  dialStroke: number;
  captionY: number;
  captionSize: number;
  markRadius: number;
}

/** The body's lower edge keeps this clear for its shadow. */
export const TAG_SHADOW = 3;

/** `air`, from 0 to 1, lengthens the tag where there is height to spare. */
export function tagShape(width: number, air = 0): TagShape {
  const scaled = (share: number, extra = 0): number => Math.round(width * (share + extra * air));
  const railY = 6;
  const top = railY + scaled(0.1, 0.09);
  const nameY = top + scaled(0.35, 0.05);
  const dialRadius = scaled(0.27, 0.06);
  const dialStroke = Math.max(3, scaled(0.05, 0.01));
  const dialY = nameY + Math.max(13, scaled(0.19, 0.05)) + dialRadius;
  const captionSize = Math.max(SMALLEST_TYPE, scaled(0.165, 0.02));
  const captionY = dialY + dialRadius + scaled(0.06, 0.05) + Math.round(captionSize / 2) + 1;
  return {
    width,
    air,
    height: captionY + Math.round(captionSize / 2) + scaled(0.09, 0.06) + TAG_SHADOW,
    pitch: width + Math.max(6, scaled(0.11)),
    railY,
    top,
    shoulder: top + scaled(0.2),
    offBottom: nameY + Math.max(32, scaled(0.46, 0.08)),
    eyeletY: top + scaled(0.085),
    nameY,
    nameSize: Math.max(14, scaled(0.205, 0.025)),
    smallNameSize: Math.max(SMALLEST_TYPE, scaled(0.15)),
    dialY,
    dialRadius,
    dialStroke,
    captionY,
    captionSize,
    markRadius: Math.max(8, scaled(0.115)),
  };
}

/** Round below for someone in a room, square for someone waiting, and short for someone off. */
export function tagOutline(shape: TagShape, state: StaffProfile['dutyState']): string {
  const { width, top, shoulder } = shape;
  const [left, right] = [1, width - 1];
  const bottom = state === 'off' ? shape.offBottom : shape.height - TAG_SHADOW;
  const corner = Math.round(width * { in_room: 0.32, waiting: 0.05, off: 0.14 }[state]);
  const neck = Math.round(width * 0.33);
  const turn = (x: number, y: number): string => `A${corner} ${corner} 0 0 1 ${x} ${y}`;
  return [
    `M${neck} ${top}H${width - neck}L${right} ${shoulder}`,
    `V${bottom - corner}${turn(right - corner, bottom)}`,
    `H${left + corner}${turn(left, bottom - corner)}`,
    `V${shoulder}Z`,
  ].join('');
}
