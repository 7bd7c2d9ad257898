import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GLIDE_CURVE, GLIDE_MS, SWING_DEGREES, SWING_TIMING, swingFrames } from './tag-motion';

/** In a browser these are classes on a plain view, which costs far less than Reanimated's. */
export const Moving = View;

const swingFrom = (degrees: number) =>
  ({
    animationKeyframes: [swingFrames(degrees, (angle) => `rotate(${angle})`)],
    ...SWING_TIMING,
  }) as ViewStyle;

export const motion = StyleSheet.create({
  glide: {
    transitionProperty: 'transform',
    transitionDuration: `${GLIDE_MS}ms`,
    transitionTimingFunction: `cubic-bezier(${GLIDE_CURVE.join()})`,
  } as ViewStyle,
  swing: swingFrom(SWING_DEGREES),
  swingBack: swingFrom(-SWING_DEGREES),
});
