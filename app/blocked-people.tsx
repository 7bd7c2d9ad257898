import { memberName } from '@sro/domain';
import type { ReactNode } from 'react';
import { UnblockButton } from '@/components/chat/profile-sheet';
import { Card, EmptyState, Header, ListRow, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

export default function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useRows((rows) =>
    rows.all('blocks').map(({ id, blockedId }) => ({ id, name: memberName(rows, blockedId) })),
  );
  return (
    <Screen header={<Header back title={t('chat.blocking.title')} />}>
      {blocks.length === 0 ? (
        <EmptyState icon="slash" title={t('chat.blocking.empty')} message={t('chat.blocking.emptyHint')} />
      ) : (
        <Card list>
          {blocks.map(({ id, name }) => (
            <ListRow key={id} icon="user" title={name} actions={<UnblockButton compact blockId={id} />} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
