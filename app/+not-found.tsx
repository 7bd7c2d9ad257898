import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('account.missing.title')}
        action={{ label: t('account.missing.home'), run: () => router.replace('/') }}
      />
    </Screen>
  );
}
