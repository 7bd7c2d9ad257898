import type { Haptic } from './haptics';

/** The counter PC has nothing to vibrate. */
export function haptic(_kind: Haptic): void {}
