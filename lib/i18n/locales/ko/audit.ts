import type { Translation } from '../../translation';
import type { audit as english } from '../en/audit';

export const audit: Translation<typeof english> = {};
