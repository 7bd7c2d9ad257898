import { formatWon, roomLabelOf, staysIn, totalOf } from '@sro/domain';
import type { ReactNode } from 'react';
import { Card, ListRow, Section, Text } from '@/components/ui';
import { partyText } from '@/lib/board/arithmetic';
import { useTranslation } from '@/lib/i18n';
import { useLive } from '@/lib/store';

interface PartyListProps {
  title: string;
  sessionIds: string[];
  onPick(sessionId: string): unknown;
}

export function PartyList({ title, sessionIds, onPick }: PartyListProps): ReactNode {
  const { t } = useTranslation();
  const parties = useLive((rows, now) =>
    sessionIds.map((id) => ({
      id,
      room: roomLabelOf(rows, id),
      facts: partyText(rows, id),
      total: totalOf(staysIn(rows, id), now),
    })),
  );

  return (
    <Section title={title}>
      <Card list>
        {parties.map(({ id, room, facts, total }) => (
          <ListRow
            key={id}
            title={t('board.room', { room })}
            subtitle={facts}
            right={<Text variant="strong">{formatWon(total)}</Text>}
            onPress={() => onPick(id)}
          />
        ))}
      </Card>
    </Section>
  );
}
