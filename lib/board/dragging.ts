import type { View } from 'react-native';
import { observable, type Observable } from '@/lib/observable';
import type { Desk } from './desk';

export interface Point {
  x: number;
  y: number;
}

interface Rect extends Point {
  width: number;
  height: number;
}

export interface Box extends Rect {
  roomId: string;
}

/** In window coordinates: where the drag layer begins, and the part of each card that can be seen. */
export interface Layout {
  origin: Point;
  boxes: Box[];
}

/** The wheel can scroll the rooms under a carried name, so they are measured again now and then. */
const MEASURE_EVERY_MS = 250;

export function boxAt(boxes: readonly Box[], { x, y }: Point): Box | undefined {
  'worklet';
  return boxes.find((box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height);
}

function rectOf(view: View): Promise<Rect> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

export interface Dragging {
  carrying: Observable<boolean>;
  setLayer(view: View | null): void;
  setArea(view: View | null): void;
  setTarget(roomId: string, view: View | null): void;
  /** A finger or the mouse has come down on this name. */
  touch(staffProfileId: string): void;
  lift(): void;
  /** Null is a gesture that was cancelled. */
  drop(point: Point | null): Promise<void>;
  release(): void;
  /** A mouse drag ends in a click on the name where it began, which must not count as a tap. */
  justDragged(): boolean;
}

export function createDragging(desk: Desk, onLayout: (layout: Layout | null) => void): Dragging {
  const carrying = observable(false);
  const targets = new Map<string, View>();
  let layer: View | null = null;
  let area: View | null = null;
  let touched: string | undefined;
  let lifted: { id: string; wasPicked: boolean } | undefined;
  let dragged = false;

  async function measure(): Promise<Layout | null> {
    if (!layer || !area) return null;
    const [origin, seen, cards] = await Promise.all([
      rectOf(layer),
      rectOf(area),
      Promise.all([...targets].map(async ([roomId, view]) => ({ roomId, ...(await rectOf(view)) }))),
    ]);
    const boxes = cards.map((card) => {
      const y = Math.max(card.y, seen.y);
      return { ...card, y, height: Math.min(card.y + card.height, seen.y + seen.height) - y };
    });
    return { origin, boxes: boxes.filter(({ height }) => height > 0) };
  }

  async function follow(carried: typeof lifted): Promise<void> {
    const layout = await measure();
    if (lifted !== carried || !layout) return;
    onLayout(layout);
    setTimeout(() => lifted === carried && follow(carried), MEASURE_EVERY_MS);
  }

  return {
    carrying,
    setLayer: (view) => void (layer = view),
    setArea: (view) => void (area = view),
    setTarget: (roomId, view) => void (view ? targets.set(roomId, view) : targets.delete(roomId)),
    touch: (id) => void (touched = id),
    justDragged: () => dragged,

    lift() {
      if (!touched) return;
      lifted = { id: touched, wasPicked: desk.picks.get().staffProfileIds.includes(touched) };
      dragged = true;
      desk.pick(touched);
      carrying.set(true);
      void follow(lifted);
    },

    async drop(point) {
      const carried = lifted;
      if (!carried) return;
      lifted = undefined;
      carrying.set(false);
      onLayout(null);
      const box = point && boxAt((await measure())?.boxes ?? [], point);
      if (!desk.picks.get().staffProfileIds.includes(carried.id)) return;
      if (box) desk.tapRoom(box.roomId);
      else if (!carried.wasPicked) desk.toggle(carried.id);
    },

    release() {
      touched = undefined;
      setTimeout(() => (dragged = false));
    },
  };
}
