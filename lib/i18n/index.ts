import { createInstance, type TFunction } from 'i18next';
import { observable } from '../observable';
import { useObservable } from '../use-observable';
import { en } from './locales/en';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is drawn by React, which escapes it.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`, which follows a change of language. */
export const t = i18n.t;

interface Translator {
  t: TFunction;
  i18n: { language: string };
}

// Both are new for each language, so that whatever was memoised on them is worked out again.
const translatorNow = (): Translator => ({ t: t.bind(null) as TFunction, i18n: { language: i18n.language } });
const translator = observable(translatorNow());
i18n.on('languageChanged', () => translator.set(translatorNow()));

/** One translator for all components: react-i18next makes one for each, and a board has hundreds. */
export function useTranslation(): Translator {
  return useObservable(translator);
}
