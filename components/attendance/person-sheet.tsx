import { intent, isManager, type StaffProfile } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { PlaceSheet } from '@/components/board/place-sheet';
import { StaySheet } from '@/components/board/stay-sheet';
import { InviteSheet } from '@/components/settings/invite-sheet';
import { Button, Card, ListRow, Sheet } from '@/components/ui';
import { personNightOf } from '@/lib/attendance/person-night';
import { mayClockIn } from '@/lib/attendance/duty';
import { placeOf, type TagFacts } from '@/lib/attendance/rails';
import { stateText } from '@/lib/attendance/words';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { dateLabel } from '@/lib/i18n/dates';
import { useLive, useRows, useStore } from '@/lib/store';
import { showToast } from '@/lib/toast';
import { EditPersonSheet } from './edit-person-sheet';
import { PersonRecord } from './person-record';
import { ShiftSheet } from './shift-sheet';
import { useClocking } from './use-clocking';
import { useTag } from './use-tag';

type Step = { kind: 'stay' | 'shift'; id: string } | { kind: 'place' | 'edit' | 'invite' };

interface PartProps {
  person: StaffProfile;
  go(step: Step): void;
  onClose(): void;
}

/** Clocking closes the sheet, so that the tag is seen to move. */
function DutyButtons({ person, facts, go, onClose }: PartProps & { facts: TagFacts }) {
  const { t } = useTranslation();
  const clocking = useClocking();
  const { stay, state } = facts;
  const clock = (verb: 'clockIn' | 'clockOut') => async () => (await clocking[verb](person.id)) && onClose();
  // A forgotten shift asks for its real end, since ending it now would record hours that were never worked.
  const forgottenId = mayClockIn(facts) && person.shiftId;
  return (
    <>
      {mayClockIn(facts) && (
        <Button icon="log-in" label={t('attendance.clockIn')} onPress={clock('clockIn')} />
      )}
      {state === 'waiting' && !facts.overlong && (
        <Button icon="grid" label={t('attendance.person.assign')} onPress={() => go({ kind: 'place' })} />
      )}
      {stay && (
        <Button
          icon="repeat"
          label={t('attendance.person.openStay')}
          onPress={() => go({ kind: 'stay', id: stay.id })}
        />
      )}
      {state !== 'off' && (
        <Button
          variant="secondary"
          icon="log-out"
          label={t('attendance.clockOut')}
          onPress={forgottenId ? () => go({ kind: 'shift', id: forgottenId }) : clock('clockOut')}
        />
      )}
    </>
  );
}

function ProfileRows({ person, go, onClose }: PartProps) {
  const { t } = useTranslation();
  const { act } = useStore();
  const { id, displayName: name } = person;

  async function archive() {
    const agreed = await confirm({
      title: t('attendance.person.archiveTitle', { name }),
      message: t('attendance.person.archiveHint'),
      confirmLabel: t('common.archive'),
      danger: true,
    });
    if (!agreed || !(await act(intent('staff_profiles', 'archive', { id }))).ok) return;
    onClose();
    showToast({
      text: t('attendance.person.archived', { name }),
      action: { label: t('common.undo'), run: () => void act(intent('staff_profiles', 'restore', { id })) },
    });
  }

  return (
    <Card list>
      {person.userId === null && (
        <ListRow
          icon="user-plus"
          title={t('attendance.person.invite')}
          subtitle={t('attendance.person.inviteHint')}
          onPress={() => go({ kind: 'invite' })}
        />
      )}
      <ListRow icon="edit-2" title={t('attendance.person.edit')} onPress={() => go({ kind: 'edit' })} />
      <ListRow danger icon="archive" title={t('common.archive')} chevron={false} onPress={archive} />
    </Card>
  );
}

interface PersonSheetProps {
  id: string;
  /** A past business date; tonight if left out. */
  date?: string;
  onClose(): void;
}

export function PersonSheet({ id, date, onClose }: PersonSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { me, rows } = useStore();
  const [step, setStep] = useState<Step | null>(null);
  const person = useRows((current) => current.get('staff_profiles', id));
  const team = useRows((current) => current.get('teams', person?.teamId)?.name);
  const night = useLive((current, now) => personNightOf(current, id, now, date));
  const place = useLive((current, now) => placeOf(current, id, now));
  const { facts } = useTag(id);
  if (!person) return null;

  const manages = isManager(me.role);
  const isEditable = manages && !date && !person.archived;
  const parts = { person, go: setStep, onClose };
  const back = () => setStep(null);
  const backOrOut = () => (rows().get('staff_profiles', id)?.dutyState === 'in_room' ? onClose() : back());
  const corrected = step?.kind === 'shift' && night.shifts.find(({ shift }) => shift.id === step.id)?.shift;
  const subtitle = [
    facts && (team ?? t('common.noTeam')),
    date ? dateLabel(date, i18n.language) : facts && stateText(t, facts, place),
  ];

  return (
    <Sheet
      title={person.displayName}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={isEditable && facts && <DutyButtons {...parts} facts={facts} />}
      testID="person-sheet"
    >
      <PersonRecord
        night={night}
        onStay={(stayId) => setStep({ kind: 'stay', id: stayId })}
        onShift={manages ? (shiftId) => setStep({ kind: 'shift', id: shiftId }) : undefined}
      />
      {isEditable && <ProfileRows {...parts} />}
      {step?.kind === 'stay' && <StaySheet assignmentId={step.id} onClose={back} />}
      {step?.kind === 'place' && <PlaceSheet staffProfileIds={[id]} onClose={backOrOut} />}
      {step?.kind === 'edit' && <EditPersonSheet person={person} onClose={back} />}
      {step?.kind === 'invite' && <InviteSheet staffProfileId={id} onClose={back} />}
      {corrected && <ShiftSheet shift={corrected} name={person.displayName} onClose={back} />}
    </Sheet>
  );
}
