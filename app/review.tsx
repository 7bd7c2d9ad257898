import type { ReactNode } from 'react';
import { OpList } from '@/components/sync/op-list';
import { ReviewCard } from '@/components/sync/review-card';
import { Button, Card, EmptyState, Header, Screen, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useReviewItems, useReviewVerbs, useWaitingOps } from '@/lib/review/use-review';
import { useSyncStatus } from '@/lib/store';

export default function Review(): ReactNode {
  const { t } = useTranslation();
  const { review } = useSyncStatus();
  const items = useReviewItems();
  const waiting = useWaitingOps();
  const { retry } = useReviewVerbs();

  return (
    <Screen header={<Header back title={t('sync.title')} count={review || undefined} />}>
      {items.length + waiting.length === 0 ? (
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
      {waiting.length > 0 && (
        <Section title={t('common.pending')}>
          <Card>
            <OpList ops={waiting} />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
