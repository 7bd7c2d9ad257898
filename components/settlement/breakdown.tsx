import { formatWon, type BusinessDate, type Settlement, type SettlementLine } from '@sro/domain';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Card, EmptyState, ListRow, Segmented, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { GROUPINGS, staysOfLine, teamsWorked, type Grouping } from '@/lib/settlement/day';
import { useRows } from '@/lib/store';
import { LineSheet } from './line-sheet';

/** More than a screen holds. The rest are drawn once these show. */
const FIRST_LINES = 24;

/** A day's totals by staff, team or room. A line opens its stays. */
export function Breakdown({ date, totals }: { date: BusinessDate; totals: Settlement }): ReactNode {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<Grouping>('byStaff');
  const [open, setOpen] = useState<SettlementLine | null>(null);
  const teams = useRows((rows) => teamsWorked(rows, date));
  const lines = totals[grouping].slice(0, useDeferredValue(Infinity, FIRST_LINES));

  const titleOf = ({ id, name }: SettlementLine) => {
    if (grouping === 'byRoom') return t('settlement.room', { room: name });
    return id === null ? t('common.noTeam') : name;
  };
  const detailOf = ({ id, minutes }: SettlementLine) =>
    [...(teams[id ?? ''] ?? []), t('common.minutes', { count: minutes })].join(' · ');

  return (
    <>
      {lines.length === 0 ? (
        <EmptyState icon="bar-chart-2" title={t('settlement.empty')} message={t('settlement.emptyHint')} />
      ) : (
        <>
          <Segmented<Grouping>
            options={GROUPINGS.map((value) => ({ value, label: t(`settlement.groupings.${value}`) }))}
            value={grouping}
            onChange={setGrouping}
          />
          <Card list>
            {lines.map((line) => (
              <ListRow
                key={line.id}
                testID="settlement-line"
                title={titleOf(line)}
                subtitle={detailOf(line)}
                right={<Text variant="strong">{formatWon(line.amount)}</Text>}
                onPress={() => setOpen(line)}
              />
            ))}
          </Card>
        </>
      )}
      {open && (
        <LineSheet
          date={date}
          pick={(rows) => staysOfLine(rows, date, grouping, open.id)}
          nameless={grouping === 'byStaff'}
          title={titleOf(open)}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
