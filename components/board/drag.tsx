import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  runOnJS,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { useDesk } from '@/lib/board/desk';
import { boxAt, createDragging, type Dragging, type Layout, type Point } from '@/lib/board/dragging';
import { namesOf } from '@/lib/board/people';
import { ownLayer } from '@/lib/platform/desktop';
import { useRows } from '@/lib/store';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { useObservable } from '@/lib/use-observable';

const PULL = 10;
const NOWHERE: Layout = { origin: { x: 0, y: 0 }, boxes: [] };

interface Drag {
  dragging: Dragging;
  pointer: SharedValue<Point>;
  layout: SharedValue<Layout>;
}

const DragContext = createContext<Drag | null>(null);

function useDrag(): Drag {
  const drag = useContext(DragContext);
  if (!drag) throw new Error('This belongs inside a DragLayer.');
  return drag;
}

export const useDragging = (): Dragging => useDrag().dragging;
export const useDropArea = (): Dragging['setArea'] => useDragging().setArea;

export function useDropTarget(roomId: string): (view: View | null) => void {
  const dragging = useDragging();
  return useMemo(() => (view) => dragging.setTarget(roomId, view), [dragging, roomId]);
}

/** The carried names and the lit room. Both follow the pointer on the UI thread, with no React render. */
function Carried({ pointer, layout }: Drag) {
  const { staffProfileIds } = useObservable(useDesk().picks);
  const names = useRows((rows) => namesOf(rows, staffProfileIds));
  const follow = useAnimatedStyle(() => {
    const [{ x, y }, { origin, boxes }] = [pointer.get(), layout.get()];
    return {
      opacity: boxes.length > 0 ? 1 : 0,
      transform: [{ translateX: x - origin.x }, { translateY: y - origin.y }],
    };
  });
  const light = useAnimatedStyle(() => {
    const { origin, boxes } = layout.get();
    const box = boxAt(boxes, pointer.get());
    if (!box) return { opacity: 0 };
    const transform = [{ translateX: box.x - origin.x }, { translateY: box.y - origin.y }];
    return { opacity: 1, width: box.width, height: box.height, transform };
  });

  return (
    <View style={styles.above}>
      <Animated.View {...ownLayer} style={[styles.light, light]} />
      <Animated.View testID="carried" {...ownLayer} style={[styles.ghost, follow]}>
        <Text variant="strong" color="white" numberOfLines={1}>
          {names}
        </Text>
      </Animated.View>
    </View>
  );
}

function WhileCarrying(drag: Drag) {
  return useObservable(drag.dragging.carrying) ? <Carried {...drag} /> : null;
}

export function DragLayer({ children }: { children: ReactNode }): ReactNode {
  const desk = useDesk();
  const pointer = useSharedValue<Point>(NOWHERE.origin);
  const layout = useSharedValue(NOWHERE);
  const [drag] = useState(() => ({
    pointer,
    layout,
    dragging: createDragging(desk, (measured) => layout.set(measured ?? NOWHERE)),
  }));
  const { setLayer } = drag.dragging;
  return (
    <DragContext value={drag}>
      <View ref={setLayer} collapsable={false} style={styles.fill}>
        {children}
        <WhileCarrying {...drag} />
      </View>
    </DragContext>
  );
}

/** One gesture for a whole list of names. A pull across the list's scrolling lifts the name that was touched. */
export function DragSource({ pull, children }: { pull: 'x' | 'y'; children: ReactNode }): ReactNode {
  const { dragging, pointer } = useDrag();
  const pan = useMemo(() => {
    const { lift, drop, release } = dragging;
    const gesture = Gesture.Pan()
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        pointer.set({ x, y });
        runOnJS(lift)();
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        pointer.set({ x, y });
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, completed) => {
        'worklet';
        runOnJS(drop)(completed ? { x, y } : null);
      })
      .onFinalize(() => {
        'worklet';
        runOnJS(release)();
      });
    return pull === 'x' ? gesture.activeOffsetX([-PULL, PULL]) : gesture.activeOffsetY([-PULL, PULL]);
  }, [dragging, pointer, pull]);

  return (
    <GestureDetector gesture={pan} touchAction={pull === 'x' ? 'pan-y' : 'pan-x'}>
      <View collapsable={false} style={pull === 'x' && styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  above: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  light: {
    position: 'absolute',
    borderRadius: radius.card,
    borderWidth: 5,
    borderColor: colors.navy,
    backgroundColor: colors.navyWash,
  },
  ghost: {
    position: 'absolute',
    left: -sizes.touch,
    top: -sizes.touch - space.sm,
    maxWidth: 240,
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
    ...shadows.floating,
  },
});
