import { z } from 'zod';
import { formatClock, readTypedEnd, readTypedTime, type Instant, type Rows } from '@sro/domain';
import type { LateStay, LateWork } from './late-work';

export interface TypedTimes {
  stays: { start: string; end: string }[];
}

export function typedTimesOf({ stays }: LateWork, timezone: string): TypedTimes {
  return {
    stays: stays.map(({ startAt, endAt }) => ({
      start: formatClock(startAt, timezone),
      end: endAt ? formatClock(endAt, timezone) : '',
    })),
  };
}

/** A typed minute that names one of these keeps its seconds, so that it cannot overlap by a few of them. */
function edgesNear(stay: LateStay, work: LateWork, rows: Rows): Instant[] {
  const others = [...rows.by('assignments', 'staffProfileId', stay.staffProfileId), ...work.stays];
  return others.flatMap(({ startAt, endAt }) => (endAt ? [startAt, endAt] : [startAt]));
}

/** Editing times cannot take an end away. */
export function needsEnd({ onServer, endAt }: LateStay): boolean {
  return onServer && endAt !== null;
}

/** Reads the typed times into the work. An end left empty means that the person is still in the room. */
export function timesSchema(work: LateWork, rows: Rows, timezone: string): z.ZodType<LateWork, TypedTimes> {
  const typed = z.object({ stays: z.array(z.object({ start: z.string(), end: z.string() })) });
  return typed.transform((form, context) => {
    const stays = work.stays.map((stay, index) => {
      const { start = '', end = '' } = form.stays[index] ?? {};
      const complain = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', message, path: ['stays', index, field] });
      const edges = edgesNear(stay, work, rows);
      const startAt = readTypedTime(start, timezone, stay.startAt, edges);
      const endAt = end.trim() ? readTypedEnd(end, timezone, startAt ?? stay.startAt, edges) : null;
      if (!startAt) complain('start', start.trim() ? 'bad_time' : 'required');
      if (!endAt && (end.trim() || needsEnd(stay))) complain('end', end.trim() ? 'bad_time' : 'required');
      return { ...stay, startAt: startAt ?? stay.startAt, endAt };
    });
    return { ...work, stays };
  });
}
