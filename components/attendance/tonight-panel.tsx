import { addDays } from '@sro/domain';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, DateField, EmptyState, ErrorState, IconButton, LoadingState, Text } from '@/components/ui';
import { axisFor } from '@/lib/attendance/lane-geometry';
import { lanesOf, pastNight, tonightOf, type Night } from '@/lib/attendance/night';
import type { Filter } from '@/lib/attendance/rails';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useDay, useStore } from '@/lib/store';
import { colors, space } from '@/lib/theme';
import { LanesView } from './lanes-view';
import type { Open } from './open';
import { useCalm } from './use-calm';

interface PanelProps {
  filter: Filter;
  open: Open;
}

function Key() {
  const { t } = useTranslation();
  return (
    <View style={styles.key}>
      {(['shift', 'earlierStay', 'runningStay'] as const).map((kind) => (
        <View key={kind} style={styles.entry}>
          <View style={styles[kind]} />
          <Text variant="caption">{t(`attendance.tonight.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
}

function NightLanes({ night, filter, open }: PanelProps & { night: Night }) {
  const { t } = useTranslation();
  const { me, store } = useStore();
  const { groups, axis } = useCalm((rows, now) => {
    const lanes = lanesOf(rows, me, night, now, filter);
    return { groups: lanes.groups, axis: lanes.extent && axisFor(lanes.extent, store.timezone) };
  });
  if (axis) {
    return (
      <>
        <LanesView groups={groups} axis={axis} night={night} open={open} />
        <Key />
      </>
    );
  }
  if (filter.query.trim() !== '') return <EmptyState icon="search" title={t('attendance.tonight.noMatch')} />;
  return night.live ? (
    <EmptyState icon="moon" title={t('attendance.noOneOnDuty')} message={t('attendance.tonight.emptyHint')} />
  ) : (
    <EmptyState icon="moon" title={t('attendance.tonight.nobodyWorked')} />
  );
}

function PastLanes({ date, ...panel }: PanelProps & { date: string }) {
  const { status, retry } = useDay(date);
  const night = useMemo(() => pastNight(date), [date]);
  if (status === 'loading') return <LoadingState />;
  return status === 'ready' ? <NightLanes night={night} {...panel} /> : <ErrorState onRetry={retry} />;
}

/** A lane for each person who works tonight, or who worked on a day that is picked. */
export const TonightPanel = memo(function TonightPanel(panel: PanelProps): ReactNode {
  const { t, i18n } = useTranslation();
  const tonight = useCalm(tonightOf);
  const [picked, setPicked] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const past = picked !== null && picked < tonight.first ? picked : null;
  const date = past ?? tonight.first;
  const pick = (day: string) => setPicked(day < tonight.first ? day : null);

  return (
    <Card style={styles.card} testID="tonight">
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={1}>
            {past ? dateLabel(past, i18n.language) : t('attendance.tonight.title')}
          </Text>
          {!past && <Text variant="caption">{dateLabel(date, i18n.language)}</Text>}
        </View>
        <IconButton
          icon="chevron-left"
          label={t('attendance.tonight.earlier')}
          onPress={() => pick(addDays(date, -1))}
        />
        <IconButton
          icon="calendar"
          size={19}
          ground={isPicking ? 'navyTint' : undefined}
          label={t('attendance.tonight.pickDay')}
          aria-expanded={isPicking}
          onPress={() => setIsPicking(!isPicking)}
        />
        <IconButton
          icon="chevron-right"
          label={t('attendance.tonight.later')}
          disabled={!past}
          onPress={() => pick(addDays(date, 1))}
        />
        {past && (
          <IconButton
            icon="chevrons-right"
            label={t('attendance.tonight.back')}
            onPress={() => setPicked(null)}
          />
        )}
      </View>
      {isPicking && (
        <DateField
          hideLabel
          label={t('attendance.tonight.day')}
          value={date}
          max={tonight.last}
          onChange={pick}
          style={styles.date}
        />
      )}
      {past ? <PastLanes key={past} date={past} {...panel} /> : <NightLanes night={tonight} {...panel} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, paddingVertical: space.sm, gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  date: { paddingHorizontal: space.lg },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    paddingTop: 2,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shift: { width: 18, height: 6, backgroundColor: colors.navySoft },
  earlierStay: { width: 18, height: 12, borderRadius: 4, backgroundColor: colors.crimsonSoft },
  runningStay: { width: 18, height: 12, borderRadius: 4, backgroundColor: colors.crimson },
});
