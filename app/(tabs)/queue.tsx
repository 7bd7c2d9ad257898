import { useState, type ReactNode } from 'react';
import { PartyList } from '@/components/queue/party-list';
import { PartySheet } from '@/components/queue/party-sheet';
import { SeatParty } from '@/components/queue/seat-party';
import { AddButton, Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { queueView } from '@/lib/queue/queue-view';
import { useRows } from '@/lib/store';

type Task = { kind: 'add' } | { kind: 'edit' | 'seat'; id: string };

export default function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const queue = useRows(queueView);
  const [task, setTask] = useState<Task | null>(null);
  const finish = () => setTask(null);

  return (
    <Screen
      bleed
      scroll={false}
      header={<Header title={t('common.tabs.queue')} count={queue.waiting.length} />}
      floating={<AddButton label={t('queue.add')} onPress={() => setTask({ kind: 'add' })} />}
    >
      <PartyList
        queue={queue}
        onEdit={(id) => setTask({ kind: 'edit', id })}
        onSeat={(id) => setTask({ kind: 'seat', id })}
      />
      {task?.kind === 'add' && <PartySheet onClose={finish} />}
      {task?.kind === 'edit' && <PartySheet id={task.id} onClose={finish} />}
      {task?.kind === 'seat' && <SeatParty id={task.id} onClose={finish} />}
    </Screen>
  );
}
