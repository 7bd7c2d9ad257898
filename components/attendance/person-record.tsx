import { formatClock, formatWon, type Instant } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, ListRow, Notice, Text } from '@/components/ui';
import type { BilledStay, PersonNight } from '@/lib/attendance/person-night';
import { dayAndClock } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { usePending, useStore } from '@/lib/store';
import { space } from '@/lib/theme';

function useClock(): (at: Instant | null) => string {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  return (at) => (at ? formatClock(at, timezone) : t('attendance.tonight.now'));
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

function StayRow({ stay, onPress }: { stay: BilledStay; onPress(): void }) {
  const { t } = useTranslation();
  const clock = useClock();
  return (
    <ListRow
      title={t('attendance.room', { room: stay.room })}
      subtitle={`${clock(stay.startAt)} – ${clock(stay.endAt)} · ${t('common.minutes', { count: stay.minutes })}`}
      pending={usePending('assignments', stay.id)}
      onPress={onPress}
      right={
        <>
          {stay.isFixed && <Badge tone="amber" label={t('attendance.person.fixed')} />}
          <Text variant="strong" color={stay.endAt ? 'ink' : 'crimson'}>
            {formatWon(stay.amount)}
          </Text>
        </>
      }
    />
  );
}

interface PersonRecordProps {
  night: PersonNight;
  onStay(id: string): void;
  /** Left out for those who may not correct a shift. */
  onShift?(id: string): void;
}

/** A night's totals, stays and shifts. */
export function PersonRecord({ night, onStay, onShift }: PersonRecordProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { timezone } = useStore().store;
  const clock = useClock();
  const correct = (id: string) =>
    onShift && (
      <Button compact variant="quiet" label={t('attendance.person.correct')} onPress={() => onShift(id)} />
    );

  return (
    <>
      {night.shifts
        .filter(({ minutes }) => minutes === null)
        .map(({ shift }) => (
          <Notice
            key={shift.id}
            icon="alert-triangle"
            text={t('attendance.person.forgotten', {
              from: dayAndClock(shift.startAt, timezone, i18n.language),
            })}
            right={correct(shift.id)}
          />
        ))}
      <Card list>
        <View style={styles.figures} testID="night-totals">
          <Figure label={t('attendance.person.turns')} value={String(night.stays.length)} />
          <Figure
            label={t('attendance.person.inRooms')}
            value={t('common.minutes', { count: night.minutes })}
          />
          <Figure label={t('attendance.person.amount')} value={formatWon(night.amount)} />
        </View>
        {night.stays.map((stay) => (
          <StayRow key={stay.id} stay={stay} onPress={() => onStay(stay.id)} />
        ))}
        {night.shifts.map(
          ({ shift, minutes }) =>
            minutes !== null && (
              <ListRow
                key={shift.id}
                title={t('attendance.person.shift', { from: clock(shift.startAt), to: clock(shift.endAt) })}
                subtitle={t('common.minutes', { count: minutes })}
                actions={correct(shift.id)}
              />
            ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: space.sm },
  figure: { flexGrow: 1 },
});
