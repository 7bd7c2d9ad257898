import { formatClock, intent, minutesBetween, type Shift } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Sheet, TimeField } from '@/components/ui';
import { readTypedShift } from '@/lib/attendance/shift-times';
import { dayAndClock } from '@/lib/attendance/words';
import { useTranslation } from '@/lib/i18n';
import { refusalText, useStore } from '@/lib/store';
import { space } from '@/lib/theme';

interface ShiftSheetProps {
  shift: Shift;
  name: string;
  onClose(): void;
}

export function ShiftSheet({ shift, name, onClose }: ShiftSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { store, attempt } = useStore();
  const { timezone } = store;
  const [shown] = useState({
    start: formatClock(shift.startAt, timezone),
    end: shift.endAt ? formatClock(shift.endAt, timezone) : '',
  });
  const [typed, setTyped] = useState(shown);
  const [wasTried, setWasTried] = useState(false);
  const [refused, setRefused] = useState<string | null>(null);
  const { startAt, endAt, staysOpen } = readTypedShift(shift, typed.start, typed.end, timezone);
  const when = (at: string) => dayAndClock(at, timezone, i18n.language);

  function type(change: Partial<typeof typed>) {
    setTyped({ ...typed, ...change });
    setRefused(null);
  }
  async function save() {
    setWasTried(true);
    if (!startAt || (!endAt && !staysOpen)) return;
    const result = await attempt(intent('shifts', 'edit_times', { id: shift.id, startAt, endAt }));
    if (result.ok) onClose();
    else setRefused(refusalText(result.refusal));
  }

  return (
    <Sheet
      title={t('attendance.person.correctShift')}
      subtitle={`${name} · ${when(shift.startAt)}`}
      onClose={onClose}
      dirty={typed.start !== shown.start || typed.end !== shown.end}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <View style={styles.fields}>
        <TimeField
          label={t('attendance.shift.start')}
          value={typed.start}
          onChangeText={(start) => type({ start })}
          onSubmit={save}
          error={wasTried && !startAt ? 'bad_time' : undefined}
          style={styles.field}
        />
        <TimeField
          label={t('attendance.shift.end')}
          value={typed.end}
          onChangeText={(end) => type({ end })}
          onSubmit={save}
          hint={shift.endAt ? undefined : t('attendance.shift.endHint')}
          error={wasTried && !endAt && !staysOpen ? 'bad_time' : undefined}
          style={styles.field}
        />
      </View>
      {startAt && endAt && endAt >= startAt && (
        <Notice
          tone="navy"
          icon="clock"
          text={t('attendance.shift.span', {
            from: when(startAt),
            to: when(endAt),
            count: minutesBetween(startAt, endAt),
          })}
        />
      )}
      {refused && <Notice tone="crimson" text={refused} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
