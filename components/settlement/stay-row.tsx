import { formatClock, formatWon } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, ListRow, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { StayLine } from '@/lib/settlement/day';
import { usePending, useStore } from '@/lib/store';

interface StayRowProps {
  line: StayLine;
  /** Leaves the person out where the whole list is theirs. */
  nameless?: boolean;
  onOpen(id: string): void;
}

export function StayRow({ line, nameless, onOpen }: StayRowProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useStore().store;
  const { stay, name, minutes, amount } = line;
  const pending = usePending('assignments', stay.id);
  const room = t('settlement.room', { room: line.room });
  const end = stay.endAt ? formatClock(stay.endAt, timezone) : t('settlement.now');
  const span = `${formatClock(stay.startAt, timezone)}–${end}`;
  const isVoid = stay.voidReason !== null;

  return (
    <ListRow
      testID="stay-row"
      title={nameless ? room : `${name} · ${room}`}
      subtitle={`${span} · ${stay.voidReason ?? t('common.minutes', { count: minutes })}`}
      pending={pending}
      onPress={() => onOpen(stay.id)}
      right={
        <View style={styles.end}>
          {isVoid ? (
            <Badge tone="grey" label={t('settlement.void')} />
          ) : (
            <Text variant="strong">{formatWon(amount)}</Text>
          )}
          {!isVoid && stay.overrideAmount !== null && <Badge tone="amber" label={t('settlement.fixed')} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end' },
});
