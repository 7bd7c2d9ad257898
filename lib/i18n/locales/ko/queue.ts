import type { Translation } from '../../translation';
import type { queue as english } from '../en/queue';

export const queue: Translation<typeof english> = {};
