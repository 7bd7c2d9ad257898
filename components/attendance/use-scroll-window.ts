import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useAfterwards } from './use-afterwards';

const STEP = 200;
/** Drawn beyond each edge, so that neither a scroll nor the Tab key reaches something undrawn. */
const MARGIN = 500;

export interface ScrollWindow {
  width: number;
  height: number;
  /** Whether something at this height of the content is in or near view. */
  isNear(y: number, height: number): boolean;
  scrollProps: {
    onLayout(event: LayoutChangeEvent): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
    scrollEventThrottle: number;
  };
}

/** For a ScrollView of placed things, so that only those near the view are drawn. */
export function useScrollWindow(): ScrollWindow {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const [top, setTop] = useState(0);
  // What is in view is drawn first.
  const margin = useAfterwards(height > 0) ? MARGIN : 0;
  return {
    width,
    height,
    isNear: (y, tall) => y + tall > top - margin && y < top + height + margin,
    scrollProps: {
      onLayout({ nativeEvent: { layout } }) {
        setWidth(Math.floor(layout.width));
        setHeight(Math.floor(layout.height));
      },
      onScroll: ({ nativeEvent }) => setTop(Math.round(nativeEvent.contentOffset.y / STEP) * STEP),
      scrollEventThrottle: 32,
    },
  };
}
