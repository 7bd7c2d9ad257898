import { formatWon, periodProblem, type BusinessDate, type Period } from '@sro/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  DateField,
  EmptyState,
  ErrorState,
  Fact,
  LoadingState,
  Segmented,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { saveText } from '@/lib/platform/save-share';
import { PRESETS, sumsOf, type Preset } from '@/lib/settlement/period';
import { usePeriod } from '@/lib/settlement/use-period';
import { useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { DayTotals } from './day-totals';
import { PeriodChart } from './period-chart';
import { ShareTotal } from './share-total';

interface PeriodViewProps {
  today: BusinessDate;
  period: Period;
  onChange(period: Period): void;
  onOpenDay(date: BusinessDate): void;
}

/** Decoding an answer drops its byte order mark, which Excel needs in order to read Hangul. */
const withMark = (csv: string) => csv.replace(/^\ufeff?/, '\ufeff');

function PeriodFigures({ period, onOpenDay }: Pick<PeriodViewProps, 'period' | 'onOpenDay'>) {
  const { t } = useTranslation();
  const { api } = useStore();
  const { days, status, retry } = usePeriod(period);
  const download = useMutation({
    async mutationFn() {
      const csv = await api.get<string>('/reports/period', { ...period, format: 'csv' });
      await saveText(`settlement-${period.from}-${period.to}.csv`, 'text/csv', withMark(csv));
    },
    onError: () => showToast({ tone: 'error', text: t('settlement.period.downloadFailed') }),
  });

  if (status === 'pending') return <LoadingState />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  const { total, worked, average } = sumsOf(days);
  if (worked.length === 0) {
    return (
      <EmptyState
        icon="trending-up"
        title={t('settlement.period.empty')}
        message={t('settlement.period.emptyHint')}
      />
    );
  }
  return (
    <>
      <Card>
        <ShareTotal amount={total} />
        <PeriodChart days={days} />
      </Card>
      <View style={styles.facts}>
        <Fact label={t('settlement.period.worked')} value={String(worked.length)} style={styles.fact} />
        <Fact label={t('settlement.period.average')} value={formatWon(average)} style={styles.fact} />
      </View>
      <Button
        variant="secondary"
        icon="download"
        label={t('settlement.period.download')}
        busy={download.isPending}
        onPress={download.mutate}
      />
      <DayTotals days={worked} onOpen={onOpenDay} />
    </>
  );
}

export function PeriodView({ today, period, onChange, onOpenDay }: PeriodViewProps): ReactNode {
  const { t } = useTranslation();
  const presets = Object.keys(PRESETS) as Preset[];
  const problem = periodProblem(period);
  const picked = presets.find((preset) => {
    const { from, to } = PRESETS[preset](today);
    return from === period.from && to === period.to;
  });

  return (
    <>
      <Segmented
        label={t('settlement.modes.period')}
        options={presets.map((value) => ({ value, label: t(`settlement.period.presets.${value}`) }))}
        value={picked ?? 'other'}
        onChange={(preset) => preset !== 'other' && onChange(PRESETS[preset](today))}
      />
      <View style={styles.dates}>
        <DateField
          label={t('settlement.period.from')}
          value={period.from}
          max={today}
          onChange={(from) => onChange({ ...period, from })}
          style={styles.date}
        />
        <DateField
          label={t('settlement.period.to')}
          value={period.to}
          max={today}
          error={problem ? t(`settlement.period.${problem}`) : undefined}
          onChange={(to) => onChange({ ...period, to })}
          style={styles.date}
        />
      </View>
      {!problem && <PeriodFigures period={period} onOpenDay={onOpenDay} />}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 1, flexBasis: 160 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexGrow: 1, flexBasis: 280 },
});
