import { trigger } from 'react-native-haptic-feedback';

const EFFECTS = { pick: 'selection', success: 'notificationSuccess', refusal: 'notificationError' } as const;

export type Haptic = keyof typeof EFFECTS;

export function haptic(kind: Haptic): void {
  trigger(EFFECTS[kind]);
}
