import type { PressableProps } from 'react-native';

export function spaceKey(_role: PressableProps['role'], _onPress: PressableProps['onPress']): object {
  return {};
}
