import type { Translation } from '../../translation';
import type { attendance as english } from '../en/attendance';

export const attendance: Translation<typeof english> = {};
