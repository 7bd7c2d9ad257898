import { formatWon, type Assignment, type BusinessDate, type Rows } from '@sro/domain';
import type { ReactNode } from 'react';
import { Fact, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { stayLines } from '@/lib/settlement/day';
import { useLive } from '@/lib/store';
import { DayGate } from './day-gate';
import { StayList } from './stay-list';

interface LineSheetProps {
  title: string;
  date: BusinessDate;
  /** Which of the day's stays make up the line. */
  pick(rows: Rows): Assignment[];
  nameless?: boolean;
  onClose(): void;
}

export function LineSheet({ title, date, pick, nameless, onClose }: LineSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const lines = useLive((rows, now) => stayLines(rows, pick(rows), now));
  const total = lines.reduce((sum, line) => sum + line.amount, 0);
  return (
    <Sheet
      title={title}
      subtitle={dateLabel(date, i18n.language, 'full')}
      onClose={onClose}
      testID="line-sheet"
    >
      <DayGate date={date}>
        <StayList lines={lines} nameless={nameless} />
        <Fact strong label={t('settlement.total')} value={formatWon(total)} />
      </DayGate>
    </Sheet>
  );
}
