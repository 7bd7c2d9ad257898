import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useDesk } from '@/lib/board/desk';
import { useTranslation } from '@/lib/i18n';
import { useObservable } from '@/lib/use-observable';
import { RoomSheet } from './room-sheet';
import { StartRoomSheet } from './start-room-sheet';
import { StaySheet } from './stay-sheet';

export function BoardSheets(): ReactNode {
  const { t } = useTranslation();
  const { sheet } = useDesk();
  const open = useObservable(sheet);
  const close = () => sheet.set(null);

  if (!open) return null;
  if (open.kind === 'stay') return <StaySheet assignmentId={open.assignmentId} onClose={close} />;
  if (open.kind === 'room') return <RoomSheet roomId={open.roomId} onClose={close} />;
  const showRoom = () => sheet.set({ kind: 'room', roomId: open.roomId });
  return (
    <StartRoomSheet {...open} onClose={close}>
      {open.staffProfileIds.length === 0 && (
        <Button variant="quiet" compact icon="list" label={t('board.party.earlierLink')} onPress={showRoom} />
      )}
    </StartRoomSheet>
  );
}
