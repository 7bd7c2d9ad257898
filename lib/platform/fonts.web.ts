import Feather from '@expo/vector-icons/Feather';
import { Asset } from 'expo-asset';
import { fontFiles } from './font-files';

// Each file claims every weight, so a browser never thickens it, while the system's Hangul font
// still follows the weight that the text asks for.
const faces = Object.entries(fontFiles).map(
  ([family, file]) =>
    `@font-face { font-family: ${family}; font-weight: 100 900; font-display: swap; src: url("${Asset.fromModule(file).uri}"); }`,
);

const page = `
  body { word-break: keep-all; }
  input:focus-visible, textarea:focus-visible { outline: none; }
`;

/** Resolves at once: on a slow link, text shows in the system font until the files arrive. */
export async function loadFonts(): Promise<void> {
  const sheet = document.createElement('style');
  sheet.textContent = [...faces, page].join('\n');
  document.head.append(sheet);
  // Asked for now, so that the first screen is laid out once and not again in the right font.
  for (const family of Object.keys(fontFiles)) document.fonts.load(`1em ${family}`).catch(console.warn);
  Feather.loadFont().catch(console.warn);
}
