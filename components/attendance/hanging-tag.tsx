import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Tap } from '@/components/ui';
import { tagFactsOf } from '@/lib/attendance/rails';
import { tagShape } from '@/lib/attendance/tag-geometry';
import { tagText } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { useLateLive } from '@/lib/store';
import { motion, Moving } from './moving';
import type { Open } from './open';
import { TagDrawing } from './tag-drawing';
import { TagMarks } from './tag-marks';
import { useTagPending } from './use-tag';

interface TagProps {
  id: string;
  place: number;
  width: number;
  air: number;
  open: Open;
}

const Tag = memo(function Tag({ id, place, width, air, open }: TagProps) {
  const { t } = useTranslation();
  // As late as the rails are, so that a new state and a new place show together.
  const facts = useLateLive((rows, now) => tagFactsOf(rows, id, now));
  const pending = useTagPending(id, facts);
  const isStill = useReducedMotion();
  const [last, setLast] = useState({ state: facts?.state, changes: 0 });
  if (last.state !== facts?.state) setLast({ state: facts?.state, changes: last.changes + 1 });
  if (!facts) return null;

  const shape = tagShape(width, air);
  // Two animations take turns, since one that has played does not start again.
  const swing = last.changes > 0 && !isStill && (last.changes % 2 ? motion.swing : motion.swingBack);
  return (
    <Tap
      testID="tag"
      aria-label={tagText(t, facts, place, pending)}
      onPress={() => open({ kind: 'person', id })}
      style={styles.target}
    >
      <Moving style={[{ transformOrigin: [width / 2, shape.railY, 0] }, swing]}>
        <TagDrawing shape={shape} facts={facts} place={place} />
        <TagMarks shape={shape} facts={facts} pending={pending} />
      </Moving>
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
    <Moving
      style={[styles.hook, !isStill && motion.glide, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <Tag {...tag} />
    </Moving>
  );
});

const styles = StyleSheet.create({
  hook: { position: 'absolute', left: 0, top: 0 },
  target: { borderRadius: 8 },
});
