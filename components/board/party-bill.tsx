import { billOf, formatWon, storeOf, totalOf } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Card, Fact, Icon, ListRow, Notice, Text } from '@/components/ui';
import { spanText, sumText } from '@/lib/board/arithmetic';
import { inStartOrder } from '@/lib/board/cards';
import { distinctName } from '@/lib/board/people';
import { useTranslation } from '@/lib/i18n';
import { useLive, usePending, useStore } from '@/lib/store';
import { StaySheet } from './stay-sheet';

interface Line {
  id: string;
  name: string;
  detail: string;
  amount: number;
  state: 'running' | 'finished' | 'void';
  fixed: boolean;
}

const ICONS = { running: 'play', finished: 'check', void: 'slash' } as const;

function BillLine({ line, onPress }: { line: Line; onPress(): void }) {
  return (
    <ListRow
      icon={ICONS[line.state]}
      title={line.name}
      subtitle={line.detail}
      pending={usePending('assignments', line.id)}
      chevron={false}
      onPress={onPress}
      right={
        <>
          {line.fixed && <Icon name="lock" size={14} />}
          <Text variant="strong" color={line.state === 'running' ? 'crimson' : 'ink'}>
            {formatWon(line.amount)}
          </Text>
        </>
      }
    />
  );
}

/** Every stay with a party, running, finished or void. Each opens its own corrections. */
export function PartyBill({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const [opened, setOpened] = useState<string>();
  const { lines, total } = useLive((rows, now) => {
    const stays = inStartOrder(rows.held('assignments', 'sessionId', sessionId));
    const all = stays.map((stay): Line => {
      const fixed = stay.overrideAmount !== null && stay.voidReason === null;
      const how = fixed ? `${t('board.fixed')}: ${stay.overrideReason}` : sumText(stay, now);
      return {
        id: stay.id,
        name: distinctName(rows, stay.staffProfileId),
        detail:
          stay.voidReason === null
            ? `${spanText(stay, storeOf(rows).timezone)}\n${how}`
            : t('board.sum.voided', { reason: stay.voidReason }),
        amount: billOf(stay, now).amount,
        state: stay.voidReason !== null ? 'void' : stay.endAt === null ? 'running' : 'finished',
        fixed,
      };
    });
    return {
      lines: Object.keys(ICONS).flatMap((state) => all.filter((line) => line.state === state)),
      total: totalOf(stays, now),
    };
  });

  return (
    <>
      {lines.length === 0 ? (
        <Notice tone="navy" text={t('board.party.noStays')} />
      ) : (
        <Card list>
          {lines.map((line) => (
            <BillLine key={line.id} line={line} onPress={() => setOpened(line.id)} />
          ))}
        </Card>
      )}
      <Fact
        strong
        testID="party-total"
        label={t(me.role === 'team_lead' ? 'board.teamTotal' : 'board.roomTotal')}
        value={formatWon(total)}
      />
      {opened && <StaySheet assignmentId={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
