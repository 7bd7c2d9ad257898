import { addDays, isManager, type BusinessDate } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, DateField, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { settleDay } from '@/lib/settlement/day';
import { useLive, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { Breakdown } from './breakdown';
import { DayCard } from './day-card';
import { DayGate } from './day-gate';
import { UnclosedDays } from './unclosed-days';

interface DayViewProps {
  today: BusinessDate;
  date: BusinessDate;
  onChange(date: BusinessDate): void;
}

function DayFigures({ date }: { date: BusinessDate }) {
  const totals = useLive((rows, now) => settleDay(rows, date, now));
  return (
    <>
      <DayCard key={date} date={date} total={totals.total} />
      <Breakdown date={date} totals={totals} />
    </>
  );
}

export function DayView({ today, date, onChange }: DayViewProps): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  return (
    <>
      <View style={styles.picker}>
        <IconButton
          icon="chevron-left"
          ground="surface"
          label={t('settlement.dayBefore')}
          onPress={() => onChange(addDays(date, -1))}
        />
        <DateField
          hideLabel
          label={t('settlement.date')}
          value={date}
          max={today}
          onChange={onChange}
          style={styles.date}
        />
        <IconButton
          icon="chevron-right"
          ground="surface"
          label={t('settlement.dayAfter')}
          disabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
        {date !== today && (
          <Button compact variant="quiet" label={t('settlement.today')} onPress={() => onChange(today)} />
        )}
      </View>
      {isManager(me.role) && <UnclosedDays date={date} onPick={onChange} />}
      <DayGate date={date}>
        <DayFigures date={date} />
      </DayGate>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  date: { flex: 1 },
});
