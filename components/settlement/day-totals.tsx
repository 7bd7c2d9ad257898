import { formatWon, type BusinessDate, type DayTotal } from '@sro/domain';
import type { ReactNode } from 'react';
import { Card, ListRow, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';

interface DayTotalsProps {
  /** Oldest first; shown latest first. */
  days: DayTotal[];
  onOpen(date: BusinessDate): void;
}

export function DayTotals({ days, onOpen }: DayTotalsProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <Card list>
      {[...days].reverse().map(({ businessDate, total, stays }) => (
        <ListRow
          key={businessDate}
          testID="day-total"
          title={dateLabel(businessDate, i18n.language)}
          subtitle={t('settlement.stays', { count: stays })}
          right={<Text variant="strong">{formatWon(total)}</Text>}
          onPress={() => onOpen(businessDate)}
        />
      ))}
    </Card>
  );
}
