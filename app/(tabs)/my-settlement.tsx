import { addDays, businessDateOf, storeOf } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MyMonth } from '@/components/settlement/my-month';
import { Header, IconButton, Screen, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { monthBefore, monthOf } from '@/lib/settlement/period';
import { useLive } from '@/lib/store';

export default function MySettlementScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const today = useLive((rows, now) => businessDateOf(now, storeOf(rows)));
  const [month, setMonth] = useState(() => monthOf(today));

  return (
    <Screen header={<Header title={t('common.tabs.mySettlement')} />}>
      <View style={styles.picker}>
        <IconButton
          icon="chevron-left"
          ground="surface"
          label={t('settlement.mine.monthBefore')}
          onPress={() => setMonth(monthBefore(month.from))}
        />
        <Text variant="title" aria-live="polite">
          {dateLabel(month.from, i18n.language, 'month')}
        </Text>
        <IconButton
          icon="chevron-right"
          ground="surface"
          label={t('settlement.mine.monthAfter')}
          disabled={month.to >= today}
          onPress={() => setMonth(monthOf(addDays(month.to, 1)))}
        />
      </View>
      <MyMonth month={month} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
