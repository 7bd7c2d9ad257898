import { formatClock } from '@sro/domain';

/** Zones without daylight saving, at most four hours apart all round the world. */
const ZONES = [
  'Asia/Seoul',
  'Asia/Dhaka',
  'Europe/Istanbul',
  'Atlantic/Reykjavik',
  'America/Sao_Paulo',
  'America/Costa_Rica',
  'Pacific/Honolulu',
  'Pacific/Fiji',
];

/** A zone where it is between 22:00 and 02:00 at this moment; Seoul when that is one. */
export function zoneWhereItIsNight(now: number): string {
  return ZONES.find((zone) => /^(22|23|00|01):/.test(formatClock(now, zone))) ?? 'Asia/Seoul';
}
