import { tagFactsOf, type TagFacts } from '@/lib/attendance/rails';
import { useLive, usePending } from '@/lib/store';

/** One person's facts, which change only when something that their tag shows does. */
export function useTag(id: string): { facts: TagFacts | null; pending: boolean } {
  const facts = useLive((rows, now) => tagFactsOf(rows, id, now));
  const personPending = usePending('staff_profiles', id);
  const stayPending = usePending('assignments', facts?.stay?.id);
  return { facts, pending: personPending || stayPending };
}
