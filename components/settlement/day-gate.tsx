import type { BusinessDate } from '@sro/domain';
import type { ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useDay } from '@/lib/store';

/** Shows its children once all of the day's rows are on the device, so that no total is a partial one. */
export function DayGate({ date, children }: { date: BusinessDate; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, retry } = useDay(date);
  if (status === 'loading') return <LoadingState />;
  if (status === 'error') return <ErrorState title={t('settlement.dayFailed')} onRetry={retry} />;
  return children;
}
