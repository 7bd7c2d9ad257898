import { useState, type ReactNode } from 'react';
import type { Room } from '@sro/domain';
import { Button, Choice, Notice, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { describeOp } from '@/lib/review/describe';
import type { ReviewItem } from '@/lib/review/items';
import { useReviewVerbs } from '@/lib/review/use-review';
import { toastRefusal } from '@/lib/store';

interface FixRoomSheetProps {
  item: ReviewItem;
  rooms: Room[];
  onClose(): void;
}

export function FixRoomSheet({ item, rooms, onClose }: FixRoomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { moveTo } = useReviewVerbs();
  const [roomId, setRoomId] = useState<string>();
  const picked = rooms.find(({ id }) => id === roomId);
  const isParty = item.head.table === 'room_sessions';
  const options = rooms.map(({ id, label, status }) => ({
    value: id,
    label,
    detail: isParty && status === 'occupied' ? t('sync.sameParty') : undefined,
  }));
  const send = async (): Promise<void> => {
    if (picked && toastRefusal(await moveTo(item, picked)).ok) onClose();
  };

  return (
    <Sheet
      title={t('sync.otherRoom')}
      subtitle={describeOp(item.head)}
      onClose={onClose}
      footer={<Button label={t('sync.resend')} disabled={!picked} onPress={send} />}
    >
      {rooms.length === 0 ? (
        <Notice text={t(isParty ? 'sync.noEmptyRoom' : 'sync.noOccupiedRoom')} />
      ) : (
        <Choice
          label={t('sync.room')}
          hint={t('sync.keepsTimes')}
          options={options}
          value={roomId}
          onChange={setRoomId}
        />
      )}
    </Sheet>
  );
}
