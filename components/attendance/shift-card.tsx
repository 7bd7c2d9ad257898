import { formatClock, formatWon, type StaffProfile } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StayArithmetic } from '@/components/board/stay-arithmetic';
import { Button, Card, Fact, Notice, PendingMark, Text } from '@/components/ui';
import { mayClockIn } from '@/lib/attendance/duty';
import { personNightOf } from '@/lib/attendance/person-night';
import { dayAndClock } from '@/lib/attendance/words';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { useLive, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { useClocking } from './use-clocking';
import { useTag } from './use-tag';

const STRIPES = { in_room: 'crimson', waiting: 'navy', off: 'track' } as const;

/** A staff member's own state, time and amount, with the button to clock in or out. */
export function ShiftCard({ person }: { person: StaffProfile }): ReactNode {
  const { t, i18n } = useTranslation();
  const { timezone } = useStore().store;
  const { facts, pending } = useTag(person.id);
  const night = useLive((rows, now) => personNightOf(rows, person.id, now));
  const clocking = useClocking();
  if (!facts) return null;

  const { state, stay } = facts;
  const minutes = t('common.minutes', { count: facts.minutes });
  const running = night.stays.find(({ id }) => id === stay?.id);
  const heading = stay ? t('attendance.room', { room: stay.room }) : t(`attendance.mine.${state}`);

  async function clockOut() {
    const agreed = await confirm({
      title: t('attendance.mine.clockOutTitle'),
      message: t('attendance.mine.clockOutHint'),
      confirmLabel: t('attendance.clockOut'),
    });
    if (agreed) await clocking.clockOut(person.id);
  }

  return (
    <>
      {night.shifts
        .filter((entry) => entry.minutes === null)
        .map(({ shift }) => (
          <Notice
            key={shift.id}
            text={t(shift.forgotten ? 'attendance.mine.flagged' : 'attendance.mine.overlong', {
              from: dayAndClock(shift.startAt, timezone, i18n.language),
            })}
          />
        ))}
      <Card stripe={STRIPES[state]} testID="my-shift">
        <View style={styles.head}>
          <Text
            variant="display"
            color={stay ? 'crimson' : 'navy'}
            role="heading"
            aria-level={2}
            style={styles.state}
          >
            {heading}
          </Text>
          {pending && <PendingMark size={20} />}
        </View>
        {state === 'off' && <Text color="muted">{t('attendance.mine.offHint')}</Text>}
        {state === 'waiting' && !facts.overlong && (
          <Fact strong label={t('attendance.mine.waited')} value={minutes} />
        )}
        {running && (
          <>
            <Fact strong label={t('attendance.mine.elapsed')} value={minutes} />
            <Fact strong label={t('attendance.mine.running')} value={formatWon(running.amount)} />
            <StayArithmetic assignmentId={running.id} />
          </>
        )}
        {person.clockedInAt && (
          <Fact label={t('attendance.mine.clockedIn')} value={formatClock(person.clockedInAt, timezone)} />
        )}
        {night.stays.length > 0 && (
          <Fact label={t('attendance.mine.tonight')} value={formatWon(night.amount)} />
        )}
      </Card>
      {mayClockIn(facts) && (
        <Button icon="log-in" label={t('attendance.clockIn')} onPress={() => clocking.clockIn(person.id)} />
      )}
      {state === 'waiting' && (
        <Button variant="secondary" icon="log-out" label={t('attendance.clockOut')} onPress={clockOut} />
      )}
      {state === 'in_room' && (
        <Text variant="caption" center>
          {t('attendance.mine.inRoomHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  state: { flex: 1 },
});
