import { useState, type ReactNode } from 'react';
import { namesOf } from '@/lib/board/people';
import { placePeople } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { DestinationPicker } from './destination-picker';
import { RatePicker } from './rate-picker';
import { StepSheet } from './step-sheet';

interface PlaceSheetProps {
  staffProfileIds: readonly string[];
  onClose(): void;
}

/** Picks a room for these people, and starts it if it is empty. */
export function PlaceSheet({ staffProfileIds, onClose }: PlaceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rateTableId, setRateTableId] = useState<string | null>(null);
  const names = useRows((rows) => namesOf(rows, staffProfileIds));
  const { submit, problem } = useSheetPlan(onClose);

  return (
    <StepSheet title={t('board.picker.title', { names })} onClose={onClose} problem={problem}>
      <RatePicker value={rateTableId} onChange={setRateTableId} />
      <DestinationPicker
        names={names}
        plan={(planner, destination) => placePeople(planner, staffProfileIds, destination, rateTableId)}
        submit={submit}
        onDone={onClose}
      />
    </StepSheet>
  );
}
