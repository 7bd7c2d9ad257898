import type { Refusal } from '@sro/domain';
import { HttpError } from '../http/errors';

export const notAMember = (): HttpError =>
  new HttpError(403, 'not_a_member', 'You are not a member of this store.');

export const refusedError = ({ code, reason }: Refusal): HttpError => new HttpError(409, code, reason);
