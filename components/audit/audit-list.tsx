import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  useBottomSpace,
  useLayout,
} from '@/components/ui';
import { describeEntries } from '@/lib/audit/describe';
import { useAuditLog, type AuditFilters } from '@/lib/audit/use-audit-log';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { space } from '@/lib/theme';
import { DeedCard } from './deed-card';

export function AuditList({ filters }: { filters: AuditFilters }): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const bottomSpace = useBottomSpace();
  const { data, isPending, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useAuditLog(filters);
  const deeds = useRows((rows) => {
    const pages = data?.pages ?? [];
    const sessionRooms = Object.assign({}, ...pages.map((page) => page.sessionRooms));
    return describeEntries(
      pages.flatMap((page) => page.rows),
      { rows, sessionRooms },
    );
  });

  if (isPending) return <LoadingState />;
  if (!data) return <ErrorState onRetry={refetch} />;
  if (deeds.length === 0)
    return <EmptyState icon="file-text" title={t('audit.empty')} message={t('audit.emptyHint')} />;
  return (
    <FlashList
      data={deeds}
      keyExtractor={(deed) => String(deed.id)}
      renderItem={({ item }) => <DeedCard deed={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && !isFetching && !isError && void fetchNextPage()}
      contentContainerStyle={{ paddingTop: space.sm, paddingHorizontal: gutter, paddingBottom: bottomSpace }}
      ListFooterComponent={
        <View style={styles.footer}>
          {isError && <Notice tone="crimson" text={t('audit.olderFailed')} />}
          {hasNextPage && (
            <Button variant="secondary" label={t('audit.older')} busy={isFetching} onPress={fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
});
