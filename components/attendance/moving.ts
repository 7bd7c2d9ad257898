import Animated, { css, cubicBezier } from 'react-native-reanimated';
import { GLIDE_CURVE, GLIDE_MS, SWING_DEGREES, SWING_TIMING, swingFrames } from './tag-motion';

/** A view that takes the styles of `motion`. Declared motion runs off the JavaScript thread. */
export const Moving = Animated.View;

const swingFrom = (degrees: number) => ({
  animationName: css.keyframes(swingFrames(degrees, (rotate) => [{ rotate }])),
  ...SWING_TIMING,
});

export const motion = css.create({
  glide: {
    transitionProperty: 'transform',
    transitionDuration: GLIDE_MS,
    transitionTimingFunction: cubicBezier(...GLIDE_CURVE),
  },
  swing: swingFrom(SWING_DEGREES),
  swingBack: swingFrom(-SWING_DEGREES),
});
