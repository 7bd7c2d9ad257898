// expo-localization also works out each language's number format, which holds up the start.
export const deviceLanguages = (): string[] => navigator.languages.map((tag) => tag.replace(/-.*/, ''));
