import type { StaffProfile } from '@sro/domain';

export const NARROWEST_TAG = 56;
export const SMALLEST_TYPE = 11;

/** One tag's measures. `y` runs from the top of its box, where the hook sits on the rail. */
export interface TagShape {
  width: number;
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
  dialY: number;
  dialRadius: number;
  dialStroke: number;
  captionY: number;
  captionSize: number;
  markRadius: number;
}

/** The body's lower edge keeps this clear for its shadow. */
export const TAG_SHADOW = 3;

export function tagShape(width: number): TagShape {
  const scaled = (share: number): number => Math.round(width * share);
  const railY = 6;
  const top = railY + scaled(0.1);
  const nameY = top + scaled(0.35);
  const dialRadius = scaled(0.255);
  const dialStroke = Math.max(3, scaled(0.055));
  const dialY = nameY + Math.max(15, scaled(0.2)) + dialRadius;
  const captionSize = Math.max(SMALLEST_TYPE, scaled(0.165));
  const captionY = dialY + dialRadius + scaled(0.07) + Math.round(captionSize / 2) + 1;
  return {
    width,
    height: captionY + Math.round(captionSize / 2) + scaled(0.09) + TAG_SHADOW,
    pitch: width + Math.max(6, scaled(0.11)),
    railY,
    top,
    shoulder: top + scaled(0.2),
    offBottom: nameY + Math.max(32, scaled(0.46)),
    eyeletY: top + scaled(0.085),
    nameY,
    nameSize: Math.max(14, scaled(0.205)),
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
