import type { ReactNode } from 'react';
import { StoreList } from '@/components/account/store-list';
import { Button, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

/** Stands in for a store's screens until its rows are on the device. */
export function StoreGate(): ReactNode {
  const { t } = useTranslation();
  const { status, memberships, retry, signOut } = useSession();
  const failed = status === 'error';
  return (
    <Screen
      width="form"
      footer={failed && <Button variant="quiet" label={t('account.signOut.action')} onPress={signOut} />}
    >
      {failed ? (
        <ErrorState title={t('account.gate.failed')} onRetry={retry} />
      ) : (
        <LoadingState label={t('account.gate.loading')} />
      )}
      {failed && memberships.length > 1 && <StoreList />}
    </Screen>
  );
}
