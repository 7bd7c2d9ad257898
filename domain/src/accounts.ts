import { z } from 'zod';
import { storeFields } from './actions/stores';
import { cleanLine, compact, idField, instantField, line, nameField, roleField, type Role } from './fields';
import type { Membership } from './tables';

export const MIN_PASSWORD = 8;
export const CODE_LENGTH = 8;
export const INVITE_DAYS = 7;

/** Letter case, outer spaces and full-width forms make no difference. */
export const usernameField = line(64).overwrite((text) => cleanLine(text.normalize('NFKC').toLowerCase()));

/** Hangul is composed, so that one password typed on two keyboards is the same. */
const typedPassword = z
  .string()
  .max(256, { error: 'too_long', abort: true })
  .normalize('NFC')
  .min(1, { error: 'required', abort: true });

export const newPasswordField = typedPassword.min(MIN_PASSWORD);

/** An invite or reset code in capitals, without the spaces and dashes that people type or paste with it. */
export function cleanCode(text: string): string {
  return compact(text)
    .replace(/[\p{Pd}\u2212]/gu, '')
    .toUpperCase();
}

export const codeField = line(100).overwrite(cleanCode);

export const registerInput = z.object({
  username: usernameField,
  password: newPasswordField,
  displayName: nameField,
});
export const loginInput = z.object({ username: usernameField, password: typedPassword });
export const changePasswordInput = z.object({ current: typedPassword, next: newPasswordField });
export const resetPasswordInput = z.object({
  username: usernameField,
  code: codeField,
  password: newPasswordField,
});
export const profileInput = z.object({ displayName: nameField });
export const createStoreInput = z.object({ ...storeFields, setupCode: line(200) });
export const redeemInput = z.object({ code: codeField });
export const inviteInput = z.object({
  role: roleField,
  staffProfileId: idField.nullish(),
  teamId: idField.nullish(),
  expiresAt: instantField.nullish(),
});

export interface SignedIn {
  token: string;
  userId: string;
}

export interface Me {
  userId: string;
  username: string;
  displayName: string;
  /** The active ones, by store name. */
  memberships: (Membership & { storeName: string })[];
}

export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** A reset code hands over the account, so it is only ever issued to a lower role. */
export function mayResetPassword(actor: Role, target: Role): boolean {
  return target !== 'owner' && (actor === 'owner' || (actor === 'manager' && target !== 'manager'));
}
