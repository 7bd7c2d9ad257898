import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TagFacts } from '@/lib/attendance/rails';
import type { TagShape } from '@/lib/attendance/tag-geometry';
import { colors, radius } from '@/lib/theme';
import { TAG_BODIES } from './tag-drawing';

interface Mark {
  Glyph: typeof Clock;
  ink: string;
  ground: string;
  edge: string;
}

const MARKS = {
  pending: { Glyph: Clock, ink: colors.amberInk, ground: colors.amberTint, edge: colors.amber },
  forgotten: { Glyph: TriangleAlert, ink: colors.ink, ground: colors.gold, edge: colors.amberInk },
};

interface TagMarksProps {
  shape: TagShape;
  facts: TagFacts;
  pending: boolean;
}

/** Small discs on a tag's shoulders. A change that is still to be sent covers the name-only mark. */
export function TagMarks({ shape, facts, pending }: TagMarksProps): ReactNode {
  const size = 2 * shape.markRadius;
  // Most people may be name-only, so that mark takes the tag's own colour and stays quiet.
  const nameOnly = {
    Glyph: UserPlus,
    ink: facts.state === 'off' ? colors.muted : colors.white,
    ground: TAG_BODIES[facts.state],
    edge: facts.state === 'off' ? colors.track : colors.white,
  };
  const disc = ({ Glyph, ink, ground, edge }: Mark, side: 'left' | 'right') => {
    const place = { [side]: 0, top: shape.top, width: size, height: size };
    return (
      <View style={[styles.mark, place, { backgroundColor: ground, borderColor: edge }]}>
        <Glyph size={Math.round(size * 0.62)} color={ink} strokeWidth={2.2} />
      </View>
    );
  };
  return (
    <>
      {facts.forgotten && disc(MARKS.forgotten, 'left')}
      {pending ? disc(MARKS.pending, 'right') : facts.nameOnly && disc(nameOnly, 'right')}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
