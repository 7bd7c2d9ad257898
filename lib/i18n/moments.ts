import { formatClock } from '@sro/domain';
import { instantDateLabel, type DateStyle } from './dates';

/** "8 Jan 23:40" in the store's zone. */
export function momentLabel(
  instant: string | number,
  timeZone: string,
  language: string,
  style: DateStyle = 'short',
): string {
  return `${instantDateLabel(instant, timeZone, language, style)} ${formatClock(instant, timeZone)}`;
}

export function hourLabel(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
