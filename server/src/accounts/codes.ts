import { CODE_LENGTH, refusal } from '@sro/domain';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import type { HttpError } from '../http/errors';
import { refusedError } from '../store/errors';

/** Capitals and digits, without those that are misread for one another (I, O, 0, 1). */
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const newCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const issuedCode = z.object({ code: z.string(), expiresAt: z.iso.datetime() });

export const codeInvalid = (): HttpError => refusedError(refusal('code_invalid'));
export const codeExpired = (): HttpError => refusedError(refusal('code_expired'));
