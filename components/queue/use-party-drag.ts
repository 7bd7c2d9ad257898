import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { haptic } from '@/lib/platform/haptics';
import { placeAt } from '@/lib/queue/places';
import type { Party } from '@/lib/queue/queue-view';

/** A party held this close to the list's top or bottom scrolls it. */
const EDGE = 48;
const SCROLL_STEP = 10;
const FRAME_MS = 16;

/** `y` is the finger's place in the window. */
export interface DragVerbs {
  touch(y: number): void;
  lift(id: string): void;
  carry(y: number): void;
  release(dropped: boolean): void;
}

interface PartyDrag {
  held: { from: number; to: number } | null;
  /** The carried card's top, within the list's window. */
  top: SharedValue<number>;
  verbs: DragVerbs;
}

export function usePartyDrag(
  list: RefObject<FlashListRef<Party> | null>,
  line: readonly string[],
  coveredBelow: number,
  onMove: (id: string, place: number) => void,
): PartyDrag {
  const [drag, setDrag] = useState<{ id: string; to: number } | null>(null);
  const grip = useRef({ id: '', top: 0, height: 0 });
  const touchedAt = useRef(0);
  const top = useSharedValue(0);
  const from = drag ? line.indexOf(drag.id) : -1;

  const middle = () => top.get() + grip.current.height / 2;
  const placeUnder = (view: FlashListRef<Party>) =>
    placeAt(
      line.map((_, index) => view.getLayout(index)?.y ?? Infinity),
      middle() + view.getAbsoluteLastScrollOffset() - view.getFirstItemOffset(),
    );

  useEffect(() => {
    const view = list.current;
    if (from < 0 || !view) return;
    const timer = setInterval(() => {
      const bottom = view.getWindowSize().height - coveredBelow;
      const step = middle() < EDGE ? -SCROLL_STEP : middle() > bottom - EDGE ? SCROLL_STEP : 0;
      if (step)
        view.scrollToOffset({
          offset: Math.max(0, view.getAbsoluteLastScrollOffset() + step),
          animated: false,
        });
      const to = placeUnder(view);
      setDrag((was) => (was && was.to !== to ? { ...was, to } : was));
    }, FRAME_MS);
    return () => clearInterval(timer);
  });

  const verbs: DragVerbs = {
    touch: (y) => void (touchedAt.current = y),
    lift(id) {
      const view = list.current;
      const row = view?.getLayout(line.indexOf(id));
      if (!view || !row) return;
      grip.current = {
        id,
        top: row.y + view.getFirstItemOffset() - view.getAbsoluteLastScrollOffset(),
        height: row.height,
      };
      top.set(grip.current.top);
      setDrag({ id, to: line.indexOf(id) });
      haptic('pick');
    },
    carry: (y) => top.set(grip.current.top + y - touchedAt.current),
    release(dropped) {
      setDrag(null);
      if (dropped && list.current && line.includes(grip.current.id))
        onMove(grip.current.id, placeUnder(list.current));
    },
  };

  return { held: drag && from >= 0 ? { from, to: drag.to } : null, top, verbs };
}
