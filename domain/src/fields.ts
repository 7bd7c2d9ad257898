import moment from 'moment-timezone';
import { z } from 'zod';

/** ISO 8601 in UTC with milliseconds, so that instants compare as text. */
export type Instant = string;
/** `YYYY-MM-DD`. */
export type BusinessDate = string;

export const MAX_WON = 1_000_000_000;
const EARLIEST_YEAR = '2000';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// No script piles this many accents on one letter, and composing them takes time by the square of their number.
const PILED_MARKS = /(?:^|\P{M})\p{M}{65}/u;
const GAPS = /[\s\u0001-\u001f\u007f\u3164]+/g;

/** One line as it is stored: NFC, single spaces, and none of the unseen marks that pasting brings. */
export function cleanLine(text: string): string {
  return text.replace(INVISIBLE, '').replace(GAPS, ' ').trim().normalize('NFC');
}

/** Typed text for matching: full-width forms folded, lower case, no spaces. */
export function compact(text: string): string {
  return cleanLine(text).normalize('NFKC').toLowerCase().replace(/ /g, '');
}

function isSoundText(text: string): boolean {
  return !UNSTORABLE.test(text) && !PILED_MARKS.test(text.replace(INVISIBLE, ''));
}

function cleanedText(clean: (text: string) => string, min: number, max: number): z.ZodString {
  return z
    .string()
    .max(max * 8, { error: 'too_long', abort: true })
    .refine(isSoundText, { error: 'bad_text', abort: true })
    .overwrite(clean)
    .refine((text) => [...text].length >= min, min > 1 ? 'too_short' : 'required')
    .refine((text) => [...text].length <= max, 'too_long');
}

export function line(max: number, min = 1): z.ZodString {
  return cleanedText(cleanLine, min, max);
}

/** Text that keeps its line breaks. */
export function paragraph(max: number, min = 1): z.ZodString {
  return cleanedText((text) => text.replace(/\r\n?/g, '\n').trim().normalize('NFC'), min, max);
}

export const idField = z.guid().toLowerCase();
export const nameField = line(40);
export const reasonField = line(200, 2);
export const wonField = z.int().min(0).max(MAX_WON);
export const headcountField = z.int().min(1).max(50);
export const startHourField = z.int().min(0).max(23);

const STORED_FORM = /\.\d{3}Z$/;

export const instantField = z.iso
  .datetime({ offset: true, abort: true, error: 'bad_time' })
  .overwrite((text) => (STORED_FORM.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= EARLIEST_YEAR, 'bad_time');

export const dateField = z.iso
  .date('bad_date')
  .refine((text) => text >= EARLIEST_YEAR && text < '3000', 'bad_date');

const ZONES = new Map(moment.tz.names().map((name) => [name.toLowerCase(), name]));
export const timezoneNames: readonly string[] = [...ZONES.values()];
export const timezoneField = z
  .string()
  .overwrite((name) => ZONES.get(name.trim().toLowerCase()) ?? name)
  .refine((name) => ZONES.has(name.toLowerCase()), 'bad_timezone');

export const ROLES = ['owner', 'manager', 'team_lead', 'sales', 'staff'] as const;
export const roleField = z.enum(ROLES);
export type Role = (typeof ROLES)[number];
export const MANAGERS: readonly Role[] = ['owner', 'manager'];

export function isManager(role: Role): boolean {
  return MANAGERS.includes(role);
}
