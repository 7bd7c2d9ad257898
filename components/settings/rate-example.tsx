import type { ReactNode } from 'react';
import { formatWon, type Terms } from '@sro/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { priceSteps } from '@/lib/settings/rate-example';
import { colors, radius, space } from '@/lib/theme';

/** A rate's first steps, so that its terms can be checked against real amounts. */
export function RateExample({ terms }: { terms: Terms }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.steps} testID="rate-example">
      {priceSteps(terms).map(({ from, to, amount }) => (
        <View key={from} style={styles.step}>
          <Text variant="caption">
            {from === to ? t('common.minutes', { count: to }) : t('settings.rates.span', { from, to })}
          </Text>
          <Text variant="strong" color="navy">
            {formatWon(amount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.sm,
    rowGap: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.navyTint,
  },
  step: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2 },
});
