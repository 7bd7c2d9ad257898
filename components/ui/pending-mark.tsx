import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import type { ColorName } from '@/lib/theme';
import { Icon } from './icon';

/** The clock on anything that the server has not confirmed yet. */
export function PendingMark({
  size = 14,
  color = 'amberInk',
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.pending')}>
      <Icon name="clock" size={size} color={color} />
    </View>
  );
}
