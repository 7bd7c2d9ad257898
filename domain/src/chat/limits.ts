import { paragraph } from '../fields';
import { MINUTE } from '../time';

/** How many of each chat's latest messages `/state` holds. */
export const RECENT_MESSAGES = 20;
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_VOICE_MS = 5 * MINUTE;
export const MAX_MESSAGE_LETTERS = 4000;

export const bodyField = paragraph(MAX_MESSAGE_LETTERS, 0);
