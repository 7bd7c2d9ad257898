import { memberName } from '@sro/domain';
import type { ReactNode } from 'react';
import { Card, EmptyState, Header, Notice, Screen, Text } from '@/components/ui';
import { summaryOf } from '@/lib/chat/words';
import { useTranslation } from '@/lib/i18n';
import { momentLabel } from '@/lib/i18n/moments';
import { useRows, useStore } from '@/lib/store';

export default function ReportedMessagesScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useStore();
  const reports = useRows((rows) =>
    rows
      .all('reports')
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
      .map((it) => ({ ...it, sender: memberName(rows, it.senderId), name: memberName(rows, it.reporterId) })),
  );
  return (
    <Screen header={<Header back title={t('chat.report.title')} />}>
      {reports.length === 0 && <EmptyState icon="flag" title={t('chat.report.empty')} />}
      {reports.map(({ id, sender, name, reason, createdAt, kind, body }) => (
        <Card key={id} stripe="amber">
          <Text variant="strong">{sender}</Text>
          <Text selectable>{summaryOf(t, { kind, body })}</Text>
          <Notice icon="flag" text={reason} />
          <Text variant="caption">
            {t('chat.report.by', { name, time: momentLabel(createdAt, store.timezone, i18n.language) })}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
