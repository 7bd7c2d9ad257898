import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Browsers have no `randomUUID` on plain HTTP. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
