import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/lib/i18n';
import { useSyncStatus } from '@/lib/store';
import { colors, radius, sizes, space } from '@/lib/theme';

/** Says that the device is offline, and leads to the review list when that has items. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { online, pending, review } = useSyncStatus();
  const offersReview = usePathname() !== '/review' && review > 0;
  if (online && !offersReview) return null;

  return (
    <View style={styles.row}>
      {!online && (
        <View role="status" style={styles.pill}>
          <Icon name="clock" size={16} color="amberInk" />
          <Text variant="strong" color="amberInk" style={styles.text}>
            {t('sync.offline', { count: pending })}
          </Text>
        </View>
      )}
      {offersReview && (
        <Tap onPress={() => router.navigate('/review')} style={styles.target}>
          <View style={[styles.pill, styles.outlined]}>
            <Icon name="alert-circle" size={16} color="amberInk" />
            <Text variant="strong" color="amberInk" style={styles.text}>
              {t('sync.toReview', { count: review })}
            </Text>
            <Icon name="chevron-right" size={16} color="amberInk" />
          </View>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 32,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.amberTint,
  },
  outlined: { borderWidth: 1, borderColor: colors.amber },
  text: { flexShrink: 1, fontSize: 15 },
});
