import { useEffect, type ReactNode } from 'react';
import { Badge, Card, ListRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSession } from '@/lib/session';

/** The account's stores; tapping one opens it. */
export function StoreList({ onPicked }: { onPicked?(): void }): ReactNode {
  const { t } = useTranslation();
  const { memberships, storeId: openId, selectStore, refresh } = useSession();
  // Names and roles may have changed since sign-in. Offline, the stored list serves.
  useEffect(() => void refresh().catch(() => {}), [refresh]);

  const pick = (storeId: string) => {
    onPicked?.();
    if (storeId !== openId) void selectStore(storeId);
  };
  return (
    <Card list>
      {memberships.map(({ storeId, storeName, role }) => (
        <ListRow
          key={storeId}
          icon="home"
          title={storeName}
          subtitle={t(`common.roles.${role}`)}
          right={storeId === openId && <Badge label={t('account.more.currentStore')} />}
          onPress={() => pick(storeId)}
        />
      ))}
    </Card>
  );
}
