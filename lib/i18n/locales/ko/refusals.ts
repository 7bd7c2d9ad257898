import type { Translation } from '../../translation';
import type { refusals as english } from '../en/refusals';

export const refusals: Translation<typeof english> = {};
