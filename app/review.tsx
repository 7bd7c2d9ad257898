import type { ReactNode } from 'react';
import { ReviewCard } from '@/components/sync/review-card';
import { Button, EmptyState, Header, Screen, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useReviewItems, useReviewVerbs } from '@/lib/review/use-review';

export default function Review(): ReactNode {
  const { t } = useTranslation();
  const items = useReviewItems();
  const { retry } = useReviewVerbs();

  return (
    <Screen header={<Header back title={t('sync.title')} count={items.length || undefined} />}>
      {items.length === 0 ? (
        <EmptyState icon="check" title={t('sync.empty')} message={t('sync.emptyHint')} />
      ) : (
        <Text color="muted">{t('sync.intro')}</Text>
      )}
      {items.map((item) => (
        <ReviewCard key={item.head.clientId} item={item} />
      ))}
      {items.length > 1 && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('sync.retryAll')}
          onPress={() => retry(...items)}
        />
      )}
    </Screen>
  );
}
