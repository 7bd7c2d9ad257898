import { openStayOf, roomLabelOf } from '@sro/domain';
import { checkOutAndClockOut, clockIn } from '@/lib/attendance/duty';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { haptic } from '@/lib/platform/haptics';
import { useStore } from '@/lib/store';

/** Each resolves to whether it was done. */
export interface Clocking {
  clockIn(...personIds: string[]): Promise<boolean>;
  clockOut(personId: string): Promise<boolean>;
}

export function useClocking(): Clocking {
  const { t } = useTranslation();
  const { act, rows, newId } = useStore();
  const felt = ({ ok }: { ok: boolean }) => {
    if (ok) haptic('success');
    return ok;
  };
  return {
    clockIn: async (...ids) => felt(await act(...ids.map((id) => clockIn(id, newId())))),

    async clockOut(id) {
      const person = rows().get('staff_profiles', id);
      if (!person) return false;
      const stay = openStayOf(rows(), id);
      const intents = checkOutAndClockOut(rows(), person);
      const agreed =
        !stay ||
        (await confirm({
          title: t('attendance.stillInRoom', {
            name: person.displayName,
            room: roomLabelOf(rows(), stay.sessionId),
          }),
          message: t('attendance.stillInRoomHint'),
          confirmLabel: t('attendance.checkOutAndClockOut'),
        }));
      return agreed && felt(await act(...intents));
    },
  };
}
