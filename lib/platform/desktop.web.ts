import { useEffect, type RefObject } from 'react';
import type { PressableProps, TextInput, ViewProps, ViewStyle } from 'react-native';

export const hasMouse: boolean = !window.matchMedia('(pointer: coarse)').matches;

export function rightClick(open: () => void): PressableProps {
  const onContextMenu = (event: MouseEvent): void => {
    event.preventDefault();
    open();
  };
  return { onContextMenu } as PressableProps;
}

export function scrollAxis(axis: 'x' | 'y'): ViewStyle {
  return { touchAction: `pan-${axis}` } as ViewStyle;
}

// The rules for these two are in public/index.html.
export const ownLayer = { dataSet: { ownLayer: '' } } as ViewProps;
export const unlayered: object = { dataSet: { unlayered: '' } };

const inField = ({ target }: Event): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

/** An input method composes only in a focused field, so clicks elsewhere must not take the focus away. */
export function useTypingFocus(field: RefObject<TextInput | null>, enabled: boolean): void {
  useEffect(() => {
    if (!enabled || !hasMouse) return;
    const onMouseDown = (event: MouseEvent): void => {
      if (!inField(event)) event.preventDefault();
    };
    const onKeyDown = (event: KeyboardEvent): void => {
      const types =
        /^(\S|Process|Escape)$/.test(event.key) && !event.ctrlKey && !event.metaKey && !event.altKey;
      if (types && !inField(event)) field.current?.focus();
    };
    field.current?.focus();
    document.addEventListener('mousedown', onMouseDown, true);
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('mousedown', onMouseDown, true);
      document.removeEventListener('keydown', onKeyDown, true);
    };
  }, [field, enabled]);
}

export function navigationKeys(onKey: (key: string) => void): ViewProps {
  const onKeyDownCapture = ({ nativeEvent: event }: { nativeEvent: KeyboardEvent }): void => {
    if (event.isComposing || !['ArrowDown', 'ArrowUp', 'Escape'].includes(event.key)) return;
    event.preventDefault();
    onKey(event.key);
  };
  return { onKeyDownCapture } as ViewProps;
}
