import { formatWon, windowAt, type BusinessDate, type Period } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, EmptyState, LoadingState, Notice, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { stayLines, staysOn } from '@/lib/settlement/day';
import { sumsOf } from '@/lib/settlement/period';
import { usePeriod } from '@/lib/settlement/use-period';
import { useLive } from '@/lib/store';
import { LineSheet } from './line-sheet';
import { DayTotals } from './day-totals';
import { ShareTotal } from './share-total';
import { StayList } from './stay-list';

function LiveDay({ date, total }: { date: BusinessDate; total: number }) {
  const { i18n } = useTranslation();
  const lines = useLive((rows, now) => stayLines(rows, staysOn(rows, date), now));
  return (
    <Section title={dateLabel(date, i18n.language)} right={<Text variant="figure">{formatWon(total)}</Text>}>
      <StayList nameless lines={lines} />
    </Section>
  );
}

/** A staff member's month. The days that the device follows are spelled out, and work offline. */
export function MyMonth({ month }: { month: Period }): ReactNode {
  const { t } = useTranslation();
  const { days, status, retry } = usePeriod(month);
  const firstDay = useLive((rows, now) => windowAt(rows, now).firstDay);
  const [openDate, setOpenDate] = useState<BusinessDate | null>(null);
  const { total, worked } = sumsOf(days);
  const live = worked.filter((day) => day.businessDate >= firstDay).reverse();
  const earlier = worked.filter((day) => day.businessDate < firstDay);

  if (status === 'success' && worked.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('settlement.mine.empty')}
        message={t('settlement.mine.emptyHint')}
      />
    );
  }
  return (
    <>
      {status === 'success' && (
        <Card stripe="crimson">
          <ShareTotal amount={total} />
        </Card>
      )}
      {live.map((day) => (
        <LiveDay key={day.businessDate} date={day.businessDate} total={day.total} />
      ))}
      {status === 'pending' && <LoadingState />}
      {status === 'error' && (
        <Notice
          text={t('settlement.mine.earlierFailed')}
          right={<Button compact variant="quiet" label={t('common.retry')} onPress={retry} />}
        />
      )}
      {earlier.length > 0 && <DayTotals days={earlier} onOpen={setOpenDate} />}
      {openDate && (
        <LineSheet
          nameless
          title={t('common.tabs.mySettlement')}
          date={openDate}
          pick={(rows) => staysOn(rows, openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </>
  );
}
