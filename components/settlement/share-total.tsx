import { formatWon } from '@sro/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { space } from '@/lib/theme';

/** A large total, named for whose share it is. */
export function ShareTotal({ amount, right }: { amount: number; right?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { role } = useStore().me;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">
          {role === 'owner' || role === 'manager' ? t('settlement.total') : t(`settlement.shares.${role}`)}
        </Text>
        <Text variant="figure" style={styles.amount} testID="settlement-total">
          {formatWon(amount)}
        </Text>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  words: { flexGrow: 1 },
  amount: { fontSize: 32, lineHeight: 40 },
});
