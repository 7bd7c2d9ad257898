import type { RefObject } from 'react';
import type { PressableProps, TextInput, ViewProps, ViewStyle } from 'react-native';

/** Whether the main pointer is a mouse, and so a keyboard is at hand. */
export const hasMouse: boolean = false;

/** Props that call `open` on a right click. */
export function rightClick(_open: () => void): PressableProps {
  return {};
}

/** Lets a finger scroll along one axis and drag along the other. Phones settle that between gestures. */
export function scrollAxis(_axis: 'x' | 'y'): ViewStyle {
  return {};
}

/** Keeps the keyboard in this field while `enabled`, so that typing needs no click first. */
export function useTypingFocus(_field: RefObject<TextInput | null>, _enabled: boolean): void {}

/** Props for a view that hear the arrow keys and Escape in the field inside it. */
export function navigationKeys(_onKey: (key: string) => void): ViewProps {
  return {};
}

/** Props for a view that moves on every frame, so that a browser moves it without painting the page again. */
export const ownLayer: ViewProps = {};

/** Props for a view that is drawn by the hundred, and in which nothing is positioned. A browser gives it no layers. */
export const unlayered: object = {};
