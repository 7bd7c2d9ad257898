import { isDayClosed, type BusinessDate, type UnclosedDays as Answer } from '@sro/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';

interface UnclosedDaysProps {
  date: BusinessDate;
  onPick(date: BusinessDate): void;
}

const MOST_NAMED = 30;

export function UnclosedDays({ date, onPick }: UnclosedDaysProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { api } = useStore();
  const lastClose = useRows((rows) =>
    rows.all('day_closes').reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), ''),
  );
  const { data } = useQuery({
    queryKey: ['unclosed-days', lastClose],
    queryFn: () => api.get<Answer>('/reports/unclosed-days'),
    placeholderData: (earlier) => earlier,
  });
  const dates = useRows((rows) => data?.dates.filter((day) => !isDayClosed(rows, day)) ?? []);
  if (dates.length === 0) return null;

  return (
    <Card stripe="amber" testID="unclosed-days">
      <Text variant="strong" color="amberInk">
        {t('settlement.unclosed', { count: dates.length })}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.dates}>
        {dates.slice(0, MOST_NAMED).map((day) => (
          <Button
            key={day}
            compact
            variant={day === date ? 'primary' : 'secondary'}
            label={dateLabel(day, i18n.language)}
            onPress={() => onPick(day)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { gap: space.sm },
});
