import type { Translation } from '../../translation';
import type { overview as english } from '../en/overview';

export const overview: Translation<typeof english> = {};
