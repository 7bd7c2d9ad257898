import type { Translation } from '../../translation';
import type { board as english } from '../en/board';

export const board: Translation<typeof english> = {};
