import { useWindowDimensions } from 'react-native';
import { sizes, space } from './theme';

export interface Layout {
  isCounter: boolean;
  isPhone: boolean;
  width: number;
  height: number;
  /** The margin between the window's edge and the content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCounter = width >= sizes.counter;
  return { isCounter, isPhone: !isCounter, width, height, gutter: isCounter ? 20 : space.md };
}
