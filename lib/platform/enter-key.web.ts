import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

interface KeyEvent {
  nativeEvent: KeyboardEvent;
  preventDefault(): void;
}

const IME_KEY_CODE = 229;

const isEnter = ({ key, code, shiftKey }: KeyboardEvent) =>
  !shiftKey && (key === 'Enter' || code === 'Enter' || code === 'NumpadEnter');

/**
 * An Enter pressed while a Hangul syllable is composing first commits the syllable. Some browsers
 * then send a second keydown and some do not, so the submit is owed until that or the key's release.
 */
export function useEnterKey(onSubmit?: () => void): TextInputProps {
  const owed = useRef(false);
  if (!onSubmit) return {};

  const onKeyPress = (event: KeyEvent) => {
    const key = event.nativeEvent;
    if (!isEnter(key)) return;
    owed.current = key.isComposing || key.keyCode === IME_KEY_CODE;
    if (owed.current) return;
    event.preventDefault();
    if (!key.repeat) onSubmit();
  };
  const onKeyUp = () => {
    if (!owed.current) return;
    owed.current = false;
    onSubmit();
  };
  // react-native-web hands these the browser's events, which React Native's types do not describe.
  return { onKeyPress, onKeyUp } as unknown as TextInputProps;
}
