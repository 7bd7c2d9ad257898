import { formatClock, type Instant } from '@sro/domain';
import type { TFunction } from 'i18next';
import { instantDateLabel } from '@/lib/i18n/dates';
import type { DutyCounts } from './counts';
import type { TagFacts } from './rails';
import { RING_PARTS } from './ring-geometry';

export function placeText(t: TFunction, place: number): string {
  const isTeen = Math.floor((place % 100) / 10) === 1;
  const ending = (!isTeen && (['th', 'st', 'nd', 'rd'] as const)[place % 10]) || 'th';
  return t(`attendance.place.${ending}`, { place });
}

/** "in room 3, 61 min", "waiting 2nd, 17 min" or "off". */
export function stateText(t: TFunction, { state, stay, minutes: count }: TagFacts, place: number): string {
  if (state === 'off') return t('attendance.tag.off');
  if (state === 'waiting') return t('attendance.tag.waiting', { place: placeText(t, place), count });
  return stay ? t('attendance.tag.inRoom', { room: stay.room, count }) : t('attendance.tag.inSomeRoom');
}

/** All that a tag shows, in words. */
export function tagText(t: TFunction, facts: TagFacts, place: number, pending: boolean): string {
  return [
    facts.name,
    stateText(t, facts, place),
    facts.stay?.warning && t('attendance.tag.blockEnding'),
    facts.forgotten && t('attendance.tag.forgotten'),
    facts.nameOnly && t('attendance.tag.nameOnly'),
    pending && t('common.pending'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Leads often carry the title in their name, as 김 팀장 does, and it is not said twice. */
export function leadText(t: TFunction, name: string | null): string {
  if (name === null) return t('attendance.noLead');
  return /\blead\b|팀장/i.test(name) ? name : t('attendance.lead', { name });
}

export function countsText(t: TFunction, counts: DutyCounts): string {
  const parts = RING_PARTS.map((part) => t(`attendance.counts.${part}`, { count: counts[part] }));
  return [t('attendance.counts.onDuty', { ...counts }), ...parts].join(', ');
}

/** "Fri 8 Jan 19:30" in the store's zone. */
export function dayAndClock(at: Instant, timezone: string, language: string): string {
  return `${instantDateLabel(at, timezone, language)} ${formatClock(at, timezone)}`;
}
