import type { Translation } from '../../translation';
import type { settlement as english } from '../en/settlement';

export const settlement: Translation<typeof english> = {};
