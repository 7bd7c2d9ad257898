/** Each language under its own name, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
] as const;
