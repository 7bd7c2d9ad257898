import { businessDateOf, dateField, storeOf, type Period } from '@sro/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DayView } from '@/components/settlement/day-view';
import { PeriodView } from '@/components/settlement/period-view';
import { Header, Screen, Segmented } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { PRESETS } from '@/lib/settlement/period';
import { useLive } from '@/lib/store';

const MODES = ['day', 'period'] as const;

/** `?date=2027-01-08` opens that day. */
export default function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useLive((rows, now) => businessDateOf(now, storeOf(rows)));
  const asked = dateField.safeParse(useLocalSearchParams().date).data;
  const [mode, setMode] = useState<(typeof MODES)[number]>('day');
  const [period, setPeriod] = useState<Period>(() => PRESETS.week(today));

  const openDay = (date: string) => {
    router.setParams({ date: date === today ? undefined : date });
    setMode('day');
  };
  const modes = MODES.map((value) => ({ value, label: t(`settlement.modes.${value}`) }));

  return (
    <Screen
      key={mode}
      header={
        <Header
          title={t('common.tabs.settlement')}
          right={<Segmented onDark options={modes} value={mode} onChange={setMode} />}
        />
      }
    >
      {mode === 'day' ? (
        <DayView today={today} date={asked && asked < today ? asked : today} onChange={openDay} />
      ) : (
        <PeriodView today={today} period={period} onChange={setPeriod} onOpenDay={openDay} />
      )}
    </Screen>
  );
}
