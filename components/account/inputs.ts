import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** Keyboards and autofill for the account forms' fields. */
export const INPUTS = {
  username: { ...verbatim, autoComplete: 'username' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
  code: { ...verbatim, autoCapitalize: 'characters', autoComplete: 'off', keyboardType: 'ascii-capable' },
  address: { ...verbatim, autoComplete: 'off', inputMode: 'url' },
  verbatim: { ...verbatim, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;
