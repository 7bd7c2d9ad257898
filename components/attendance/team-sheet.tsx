import { isOverlong, type StaffProfile } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, MultiChoice, Sheet } from '@/components/ui';
import { crewsOf, dutyCounts } from '@/lib/attendance/counts';
import { checkOutAndClockOut } from '@/lib/attendance/duty';
import { byName, NO_TEAM } from '@/lib/attendance/rails';
import { countsText } from '@/lib/attendance/words';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { useLive, useStore } from '@/lib/store';
import { useClocking } from './use-clocking';

const MOST_NAMED = 12;

function namesOf(people: StaffProfile[]): string {
  const names = people.slice(0, MOST_NAMED).map((person) => person.displayName);
  return names.join(', ') + (people.length > MOST_NAMED ? ` +${people.length - MOST_NAMED}` : '');
}

/** Clocks several of a team in, or all of it out. */
export function TeamSheet({ teamKey, onClose }: { teamKey: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { me, rows, act } = useStore();
  const clocking = useClocking();
  const [picked, setPicked] = useState<string[]>([]);
  const { name, counts, off, leaving, leftOpen } = useLive((current, now) => {
    const crew = crewsOf(current, me).find(({ team }) => (team?.id ?? NO_TEAM) === teamKey);
    const people = (crew?.people ?? []).sort(byName);
    const onDuty = people.filter((person) => person.dutyState !== 'off');
    // Ending a forgotten shift now would record hours that were never worked.
    const isForgotten = (person: StaffProfile) =>
      person.dutyState === 'waiting' && isOverlong(person.clockedInAt, now);
    return {
      name: crew?.team?.name,
      counts: dutyCounts(people),
      off: people.filter((person) => person.dutyState === 'off'),
      leaving: onDuty.filter((person) => !isForgotten(person)),
      leftOpen: onDuty.filter(isForgotten),
    };
  });
  const team = name ?? t('common.noTeam');
  const arriving = picked.filter((id) => off.some((person) => person.id === id));

  async function clockOutAll() {
    const inRooms = leaving.filter((person) => person.dutyState === 'in_room');
    const intents = leaving.flatMap((person) => checkOutAndClockOut(rows(), person));
    const agreed = await confirm({
      title: t('attendance.team.clockOutTitle', { team, count: leaving.length }),
      message: [
        inRooms.length > 0 && t('attendance.team.inRooms', { names: namesOf(inRooms) }),
        leftOpen.length > 0 && t('attendance.team.leftOpen', { names: namesOf(leftOpen) }),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t(inRooms.length > 0 ? 'attendance.checkOutAndClockOut' : 'attendance.clockOut'),
      danger: true,
    });
    if (agreed && (await act(...intents)).ok) onClose();
  }

  return (
    <Sheet
      title={team}
      subtitle={countsText(t, counts)}
      onClose={onClose}
      footer={
        <>
          {off.length > 0 && (
            <Button
              icon="log-in"
              label={t(arriving.length > 0 ? 'attendance.team.clockInCount' : 'attendance.clockIn', {
                count: arriving.length,
              })}
              disabled={arriving.length === 0}
              onPress={async () => (await clocking.clockIn(...arriving)) && onClose()}
            />
          )}
          <Button
            variant="secondary"
            icon="log-out"
            label={t('attendance.team.clockOut')}
            disabled={leaving.length === 0}
            onPress={clockOutAll}
          />
        </>
      }
    >
      {off.length > 0 && (
        <MultiChoice
          label={t('attendance.team.clockIn')}
          options={off.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={arriving}
          onChange={setPicked}
        />
      )}
    </Sheet>
  );
}
