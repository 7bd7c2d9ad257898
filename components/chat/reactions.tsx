import { intent } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { talliesOf } from '@/lib/chat/conversation';
import { useRows, useStore } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

const OFFERED = ['👍', '❤️', '😂', '😮', '🙏', '✅'];

interface ReactionsProps {
  messageId: string;
  /** Makes it a picker, which offers the usual emoji. Without it, those that were given are shown. */
  onPicked?(): void;
}

export function Reactions({ messageId, onPicked }: ReactionsProps): ReactNode {
  const { me, act, newId } = useStore();
  const tallies = useRows((rows) => talliesOf(rows, messageId, me.id));
  const emojis = onPicked ? OFFERED : tallies.map(({ emoji }) => emoji);
  if (emojis.length === 0) return null;

  function toggle(emoji: string, mineId: string | undefined) {
    const add = intent('reactions', 'add', { id: newId(), messageId, emoji });
    void act(mineId ? intent('reactions', 'remove', { id: mineId }) : add);
    onPicked?.();
  }

  return (
    <View style={[styles.row, onPicked && styles.spread]}>
      {emojis.map((emoji) => {
        const { count, mineId } = tallies.find((tally) => tally.emoji === emoji) ?? {};
        return (
          <Tap
            key={emoji}
            role="checkbox"
            aria-checked={!!mineId}
            onPress={() => toggle(emoji, mineId)}
            style={styles.target}
          >
            <View style={[styles.pill, onPicked && styles.large, !!mineId && styles.mine]}>
              <Text variant={onPicked ? 'figure' : 'tag'} color="navy">
                {onPicked ? emoji : `${emoji} ${count}`}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  spread: { justifyContent: 'space-between' },
  target: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  large: { width: 48, height: 48, paddingHorizontal: 0 },
  mine: { borderColor: colors.navy, backgroundColor: colors.navyTint },
});
