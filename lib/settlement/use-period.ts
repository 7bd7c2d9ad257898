import { datesOf, windowAt, type DayTotal, type Period, type PeriodReport } from '@sro/domain';
import { useQuery } from '@tanstack/react-query';
import { useLive, useStore } from '@/lib/store';
import { dayTotal } from './day';
import { withLiveDays } from './period';

export interface PeriodDays {
  /** Until the server has answered, only the days that the device follows live. */
  days: DayTotal[];
  status: 'pending' | 'error' | 'success';
  retry(): unknown;
}

export function usePeriod(period: Period): PeriodDays {
  const { api } = useStore();
  const live = useLive((rows, now) => {
    const { firstDay, today } = windowAt(rows, now);
    return datesOf({ from: firstDay, to: today }).map((date) => dayTotal(rows, date, now));
  });
  const { data, status, refetch } = useQuery({
    // A day that the device stops following has changed since the server last summed it.
    queryKey: ['period', period, live[0]?.businessDate],
    queryFn: () => api.get<PeriodReport>('/reports/period', { ...period }),
  });
  return { days: withLiveDays(period, data?.days ?? [], live), status, retry: refetch };
}
