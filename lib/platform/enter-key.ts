import type { TextInputProps } from 'react-native';

/** Props for a TextInput that call `onSubmit` once for the return key, and keep the focus. */
export function useEnterKey(onSubmit?: () => void): TextInputProps {
  return onSubmit ? { onSubmitEditing: () => onSubmit(), submitBehavior: 'submit' } : {};
}
