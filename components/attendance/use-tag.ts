import { tagFactsOf, type TagFacts } from '@/lib/attendance/rails';
import { useLive, usePending } from '@/lib/store';

/** One person's facts, which change only when something that their tag shows does. */
export function useTag(id: string): { facts: TagFacts | null; pending: boolean } {
  const facts = useLive((rows, now) => tagFactsOf(rows, id, now));
  return { facts, pending: useTagPending(id, facts) };
}

export function useTagPending(id: string, facts: TagFacts | null): boolean {
  const personPending = usePending('staff_profiles', id);
  const stayPending = usePending('assignments', facts?.stay?.id);
  return personPending || stayPending;
}
