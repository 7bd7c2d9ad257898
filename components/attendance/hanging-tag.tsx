import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { Tap } from '@/components/ui';
import { tagShape } from '@/lib/attendance/tag-geometry';
import { tagText } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import type { Open } from './open';
import { TagDrawing } from './tag-drawing';
import { TagMarks } from './tag-marks';
import { useTag } from './use-tag';

export const GLIDE_MS = 420;

interface TagProps {
  id: string;
  place: number;
  width: number;
  air: number;
  open: Open;
}

const Tag = memo(function Tag({ id, place, width, air, open }: TagProps) {
  const { t } = useTranslation();
  const tag = useTag(id);
  // Deferred as the rails are, so that a new state and a new place show together.
  const facts = useDeferredValue(tag.facts);
  const pending = useDeferredValue(tag.pending);
  const isStill = useReducedMotion();
  const [last, setLast] = useState({ state: facts?.state, changes: 0 });
  if (last.state !== facts?.state) setLast({ state: facts?.state, changes: last.changes + 1 });
  if (!facts) return null;

  const shape = tagShape(width, air);
  const swing = last.changes > 0 && !isStill && (last.changes % 2 ? motion.swing : motion.swingBack);
  return (
    <Tap
      testID="tag"
      aria-label={tagText(t, facts, place, pending)}
      onPress={() => open({ kind: 'person', id })}
      style={styles.target}
    >
      <Animated.View style={[{ transformOrigin: [width / 2, shape.railY, 0] }, swing]}>
        <TagDrawing shape={shape} facts={facts} place={place} />
        <TagMarks shape={shape} facts={facts} pending={pending} />
      </Animated.View>
    </Tap>
  );
});

/** A tag that glides to wherever it is told to hang. Moving it does not draw it again. */
export const HangingTag = memo(function HangingTag({
  x,
  y,
  ...tag
}: TagProps & { x: number; y: number }): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[styles.hook, !isStill && motion.glide, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <Tag {...tag} />
    </Animated.View>
  );
});

// Two animations take turns, since one that has played does not start again.
const swingFrom = (degrees: number) =>
  ({
    animationName: css.keyframes({
      '0%': { transform: [{ rotate: '0deg' }] },
      '20%': { transform: [{ rotate: `${degrees}deg` }] },
      '50%': { transform: [{ rotate: `${-degrees * 0.6}deg` }] },
      '78%': { transform: [{ rotate: `${degrees * 0.25}deg` }] },
      '100%': { transform: [{ rotate: '0deg' }] },
    }),
    animationDuration: 2 * GLIDE_MS,
    animationTimingFunction: 'ease-in-out',
  }) as const;

// Declared motion runs off the JavaScript thread, in browsers as on phones.
const motion = css.create({
  glide: {
    transitionProperty: 'transform',
    transitionDuration: GLIDE_MS,
    transitionTimingFunction: cubicBezier(0.3, 0, 0.2, 1),
  },
  swing: swingFrom(8),
  swingBack: swingFrom(-8),
});

const styles = StyleSheet.create({
  hook: { position: 'absolute', left: 0, top: 0 },
  target: { borderRadius: 8 },
});
