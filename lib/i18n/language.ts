import AsyncStorage from '@react-native-async-storage/async-storage';
import { observable } from '@/lib/observable';
import { deviceLanguages } from '@/lib/platform/languages';
import { i18n, LANGUAGES, type Language } from './index';

export type LanguageSetting = Language | 'device';

const STORAGE_KEY = 'language';

export const languageSetting = observable<LanguageSetting>('device');

const known = (code: string | null) => LANGUAGES.find((language) => language === code);

function deviceLanguage(): Language {
  return deviceLanguages().map(known).find(Boolean) ?? 'en';
}

async function apply(setting: LanguageSetting): Promise<void> {
  languageSetting.set(setting);
  await i18n.changeLanguage(setting === 'device' ? deviceLanguage() : setting);
  if (typeof document !== 'undefined') document.documentElement.lang = i18n.language;
}

export async function restoreLanguage(): Promise<void> {
  await apply(known(await AsyncStorage.getItem(STORAGE_KEY)) ?? 'device');
}

export async function chooseLanguage(setting: LanguageSetting): Promise<void> {
  await apply(setting);
  await AsyncStorage.setItem(STORAGE_KEY, setting);
}
