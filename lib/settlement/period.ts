import { addDays, type BusinessDate, type DayTotal, type Period } from '@sro/domain';

/** The calendar month that holds the date. */
export function monthOf(date: BusinessDate): Period {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

export function monthBefore(date: BusinessDate): Period {
  return monthOf(addDays(monthOf(date).from, -1));
}

export const PRESETS = {
  week: (today) => ({ from: addDays(today, -6), to: today }),
  thisMonth: (today) => ({ from: monthOf(today).from, to: today }),
  lastMonth: monthBefore,
} satisfies Record<string, (today: BusinessDate) => Period>;

export type Preset = keyof typeof PRESETS;

/** The server's days, with the device's own figures for those that it follows live. */
export function withLiveDays(
  period: Period,
  fetched: readonly DayTotal[],
  live: readonly DayTotal[],
): DayTotal[] {
  return [...new Map([...fetched, ...live].map((day) => [day.businessDate, day])).values()]
    .filter(({ businessDate }) => businessDate >= period.from && businessDate <= period.to)
    .sort((a, b) => a.businessDate.localeCompare(b.businessDate));
}

export interface PeriodSums {
  total: number;
  /** Days with at least one stay. */
  worked: DayTotal[];
  /** Of the days worked, in whole won. */
  average: number;
}

export function sumsOf(days: readonly DayTotal[]): PeriodSums {
  const worked = days.filter((day) => day.stays > 0);
  const total = worked.reduce((sum, day) => sum + day.total, 0);
  return { total, worked, average: Math.round(total / (worked.length || 1)) };
}

/** Round amounts from 0 to at least `highest`, in four steps at most. */
export function axisTicks(highest: number): number[] {
  const rough = Math.max(highest, 10_000) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 2.5, 5].find((factor) => factor * power >= rough) ?? 10);
  return Array.from({ length: Math.ceil((rough * 4) / step) + 1 }, (_, index) => index * step);
}
