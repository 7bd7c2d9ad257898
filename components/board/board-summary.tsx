import { formatWon } from '@sro/domain';
import type { ReactNode } from 'react';
import { summaryOf } from '@/lib/board/cards';
import { runningLabelFor } from '@/lib/board/views';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useLateLive, useStore } from '@/lib/store';

/** The night in one line, for use inside a Text. It follows the clock by itself. */
export function BoardSummary({ brief }: { brief?: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  const { role } = useStore().me;
  const { date, clock, occupied, rooms, running } = useLateLive(summaryOf);
  return [
    ...(brief ? [] : [dateLabel(date, i18n.language), clock]),
    t('board.summary.rooms', { occupied, rooms }),
    t(`board.summary.${runningLabelFor(role)}`, { amount: formatWon(running) }),
  ].join(' · ');
}
