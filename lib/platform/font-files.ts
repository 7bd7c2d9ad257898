/** Single files by path: a font package's index would bundle every weight. */
export const fontFiles = {
  NotoSerifBlackItalic: require('@expo-google-fonts/noto-serif/900Black_Italic/NotoSerif_900Black_Italic.ttf'),
  SourceSansRegular: require('@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf'),
  SourceSansBold: require('@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf'),
};
