import { getLocales } from 'expo-localization';

/** The device's languages as codes such as `ko`, the preferred one first. */
export const deviceLanguages = (): string[] => getLocales().flatMap(({ languageCode }) => languageCode ?? []);
