import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui';
import { sizes } from '@/lib/theme';
import type { DragVerbs } from './use-party-drag';

/** Hidden from screen readers and the keyboard, which set a party's place in its form. */
export function DragHandle({ id, verbs }: { id: string; verbs: DragVerbs }): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(({ absoluteY }) => verbs.touch(absoluteY))
    .onStart(() => verbs.lift(id))
    .onUpdate(({ absoluteY }) => verbs.carry(absoluteY))
    .onEnd(({ absoluteY }, dropped) => {
      verbs.carry(absoluteY);
      verbs.release(dropped);
    });

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={styles.handle} testID="drag-handle">
        <Icon name="menu" color="muted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
