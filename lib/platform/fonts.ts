import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { fontFiles } from './font-files';

export function loadFonts(): Promise<void> {
  return loadAsync({ ...fontFiles, ...Feather.font });
}
