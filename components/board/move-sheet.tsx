import { formatWon, roomLabelOf } from '@sro/domain';
import type { ReactNode } from 'react';
import { Fact, Notice } from '@/components/ui';
import { moveEffect } from '@/lib/board/arithmetic';
import { moveStay } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { useLive } from '@/lib/store';
import { DestinationPicker } from './destination-picker';
import { StepSheet, type StayStepProps } from './step-sheet';

export function MoveSheet({ stay, name, onClose, onDone }: StayStepProps): ReactNode {
  const { t } = useTranslation();
  const { submit, problem } = useSheetPlan(onDone);
  const { room, roomId, minutes, amount, ahead, moved, stayed } = useLive((rows, now) => ({
    ...moveEffect(stay, now),
    room: roomLabelOf(rows, stay.sessionId),
    roomId: rows.get('room_sessions', stay.sessionId)?.roomId,
  }));

  return (
    <StepSheet title={t('board.stay.moveTitle', { name })} onClose={onClose} problem={problem}>
      <Fact
        label={t('board.stay.moveCloses', { room })}
        value={`${t('common.minutes', { count: minutes })} · ${formatWon(amount)}`}
      />
      <Notice
        tone={moved === stayed ? 'navy' : 'amber'}
        text={t('board.stay.moveEffect', { ahead, moved: formatWon(moved), stayed: formatWon(stayed) })}
      />
      <DestinationPicker
        names={name}
        exceptId={roomId}
        plan={(planner, destination) => moveStay(planner, stay, destination)}
        submit={submit}
        onDone={onDone}
      />
    </StepSheet>
  );
}
