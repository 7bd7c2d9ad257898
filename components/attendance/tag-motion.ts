export const GLIDE_MS = 420;
export const GLIDE_CURVE = [0.3, 0, 0.2, 1] as const;
export const SWING_DEGREES = 8;

export const SWING_TIMING = {
  animationDuration: `${2 * GLIDE_MS}ms`,
  animationTimingFunction: 'ease-in-out',
} as const;

export function swingFrames<T>(
  degrees: number,
  turn: (angle: string) => T,
): Record<string, { transform: T }> {
  const shares = { '0%': 0, '20%': 1, '50%': -0.6, '78%': 0.25, '100%': 0 };
  return Object.fromEntries(
    Object.entries(shares).map(([at, share]) => [at, { transform: turn(`${share * degrees}deg`) }]),
  );
}
