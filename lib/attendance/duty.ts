import {
  idField,
  intent,
  nameField,
  openStayOf,
  type Intent,
  type Rows,
  type StaffProfile,
} from '@sro/domain';
import { z } from 'zod';
import type { TagFacts } from './rails';

export const personSchema = z.object({ displayName: nameField, teamId: idField.nullable() });

/** Off, or waiting on a shift so long that clocking in starts a new one and leaves the old one flagged. */
export function mayClockIn({ state, overlong }: TagFacts): boolean {
  return state === 'off' || (state === 'waiting' && overlong);
}

export function clockIn(id: string, shiftId: string): Intent {
  return intent('staff_profiles', 'clock_in', { id, shiftId });
}

/** A clock-out, after a check-out if the person is in a room. */
export function checkOutAndClockOut(rows: Rows, { id, shiftId }: StaffProfile): Intent[] {
  const stay = openStayOf(rows, id);
  return [
    ...(stay ? [intent('assignments', 'check_out', { id: stay.id })] : []),
    intent('staff_profiles', 'clock_out', { id, shiftId }),
  ];
}
