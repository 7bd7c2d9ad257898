import { isManager } from '@sro/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListRow, Section, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';

/** Chat's part of More. */
export function ChatSettings(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const reports = useRows((rows) => rows.all('reports').length);
  return (
    <Section title={t('common.tabs.chat')}>
      <Card list>
        <ListRow
          icon="bell"
          title={t('chat.notifications.title')}
          onPress={() => router.navigate('/notifications')}
        />
        <ListRow
          icon="slash"
          title={t('chat.blocking.title')}
          onPress={() => router.navigate('/blocked-people')}
        />
        {isManager(me.role) && (
          <ListRow
            icon="flag"
            title={t('chat.report.title')}
            right={reports > 0 && <Text color="muted">{reports}</Text>}
            onPress={() => router.navigate('/reported-messages')}
          />
        )}
      </Card>
    </Section>
  );
}
