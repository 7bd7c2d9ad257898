import { useState, type ReactNode } from 'react';
import { RoomPicker } from '@/components/board/room-picker';
import { StartRoomSheet } from '@/components/board/start-room-sheet';
import { Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

export function SeatParty({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const name = useRows((rows) => rows.get('queue_entries', id)?.partyName ?? '');
  const [roomId, setRoomId] = useState<string | null>(null);
  return (
    <Sheet title={t('queue.seatParty', { name })} onClose={onClose}>
      <RoomPicker statuses={['empty']} onPick={(room) => setRoomId(room.id)} />
      {roomId && (
        <StartRoomSheet roomId={roomId} queueEntryId={id} onClose={() => setRoomId(null)} onDone={onClose} />
      )}
    </Sheet>
  );
}
