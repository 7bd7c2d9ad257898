import {
  billOf,
  formatWon,
  isDayClosed,
  isManager,
  refusal,
  roomLabelOf,
  type Assignment,
} from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Notice, PendingMark, Sheet, Text } from '@/components/ui';
import { spanText } from '@/lib/board/arithmetic';
import { distinctName } from '@/lib/board/people';
import { checkOutStay, resumeStay, voidStay } from '@/lib/board/plans';
import { useSheetPlan } from '@/lib/board/use-plan';
import { useTranslation } from '@/lib/i18n';
import { refusalText, useLive, usePending, useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { ActionTiles } from './action-tiles';
import { EditTimesSheet } from './edit-times-sheet';
import { MoveSheet } from './move-sheet';
import { OverrideSheet } from './override-sheet';
import { StayArithmetic } from './stay-arithmetic';
import { StepSheet } from './step-sheet';
import { VoidSheet } from './void-sheet';
import { WrongRoomSheet } from './wrong-room-sheet';

type Step = 'move' | 'wrongRoom' | 'editTimes' | 'override' | 'void';

interface StaySheetProps {
  assignmentId: string;
  onClose(): void;
}

/** A stay's arithmetic and, for those who run the board, every correction to it. */
export function StaySheet({ assignmentId, onClose }: StaySheetProps): ReactNode {
  const { t } = useTranslation();
  const stay = useRows((rows) => rows.get('assignments', assignmentId));
  if (stay) return <StayMenu stay={stay} onClose={onClose} />;
  return <Sheet title={t('board.stay.gone')} onClose={onClose} />;
}

function StayMenu({ stay, onClose }: { stay: Assignment; onClose(): void }) {
  const { t } = useTranslation();
  const { me, store } = useStore();
  const [step, setStep] = useState<Step>();
  const { submit, problem } = useSheetPlan(onClose);
  const pending = usePending('assignments', stay.id);
  const { name, room, amount, closed, resumable } = useLive((rows, now) => ({
    name: distinctName(rows, stay.staffProfileId),
    room: roomLabelOf(rows, stay.sessionId),
    amount: formatWon(billOf(stay, now).amount),
    closed: isDayClosed(rows, stay.businessDate),
    resumable:
      rows.get('room_sessions', stay.sessionId)?.checkOutAt === null &&
      rows.get('staff_profiles', stay.staffProfileId)?.dutyState === 'waiting',
  }));

  const open = stay.endAt === null;
  const corrects = isManager(me.role) && stay.voidReason === null;
  const editable = corrects && !closed;
  const stepProps = { stay, name, onClose: () => setStep(undefined), onDone: onClose };
  const tile = (to: Step) => ({ label: t(`board.stay.${to}`), run: () => setStep(to) });
  const checkOut = () => submit((planner) => checkOutStay(planner, stay));
  const resume = () => submit((planner) => resumeStay(planner, stay));

  return (
    <StepSheet
      testID="stay-sheet"
      title={name}
      subtitle={t('board.stay.where', { room, times: spanText(stay, store.timezone) })}
      onClose={onClose}
      problem={problem}
      footer={
        editable && open && <Button icon="log-out" label={t('board.stay.checkOut')} onPress={checkOut} />
      }
    >
      <Card stripe={open ? 'crimson' : 'track'}>
        <View style={styles.amountLine}>
          <Text variant="figure" color="crimson" style={styles.amount} testID="stay-amount">
            {amount}
          </Text>
          {stay.overrideAmount !== null && <Badge icon="lock" label={t('board.fixed')} />}
          {pending && <PendingMark size={18} />}
        </View>
        <StayArithmetic assignmentId={stay.id} />
      </Card>
      {corrects && closed && (
        <Notice icon="lock" text={refusalText(refusal('day_closed', { date: stay.businessDate }))} />
      )}
      {editable && (
        <ActionTiles
          actions={[
            open && { icon: 'arrow-right-circle', ...tile('move') },
            { icon: 'corner-up-right', ...tile('wrongRoom') },
            { icon: 'clock', ...tile('editTimes') },
            { icon: 'edit-3', ...tile('override') },
            !open && resumable && { icon: 'rotate-ccw', label: t('board.stay.resume'), run: resume },
            { icon: 'slash', danger: true, ...tile('void') },
          ]}
        />
      )}
      {step === 'move' && <MoveSheet {...stepProps} />}
      {step === 'wrongRoom' && <WrongRoomSheet {...stepProps} />}
      {step === 'editTimes' && <EditTimesSheet {...stepProps} />}
      {step === 'override' && <OverrideSheet {...stepProps} />}
      {step === 'void' && (
        <VoidSheet
          title={t('board.stay.voidTitle', { name })}
          warning={t('board.stay.voidHint', { amount })}
          plan={(planner, reason) => voidStay(planner, stay, reason)}
          onClose={stepProps.onClose}
          onDone={onClose}
        />
      )}
    </StepSheet>
  );
}

const styles = StyleSheet.create({
  amountLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  amount: { fontSize: 32, lineHeight: 38 },
});
