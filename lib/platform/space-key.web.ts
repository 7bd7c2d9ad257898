import type { GestureResponderEvent, PressableProps } from 'react-native';

/** Props that let Space work a radio, checkbox, switch or tab. react-native-web does so for buttons only. */
export function spaceKey(role: PressableProps['role'], onPress: PressableProps['onPress']): object {
  if (!role || role === 'button' || !onPress) return {};
  return {
    onKeyDown(event: GestureResponderEvent & KeyboardEvent) {
      if (event.key !== ' ' || event.repeat || event.target !== event.currentTarget) return;
      event.preventDefault();
      onPress(event);
    },
  };
}
