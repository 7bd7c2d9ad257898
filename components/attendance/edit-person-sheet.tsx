import { intent, type StaffProfile } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, FormChoice, FormField, Sheet } from '@/components/ui';
import { personSchema } from '@/lib/attendance/duty';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { useTeamOptions } from './use-team-options';

export function EditPersonSheet({ person, onClose }: { person: StaffProfile; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const teams = useTeamOptions();
  const [shown] = useState({ displayName: person.displayName, teamId: person.teamId });
  const form = useZodForm(personSchema, shown);

  // Only what was changed is sent, so a rename does not undo a change of team made elsewhere.
  const save = form.handleSubmit(async ({ displayName, teamId }) => {
    const changes = {
      ...(displayName !== shown.displayName && { displayName }),
      ...(teamId !== shown.teamId && { teamId }),
    };
    if ((await act(intent('staff_profiles', 'update', { id: person.id, ...changes }))).ok) onClose();
  });

  return (
    <Sheet
      title={t('attendance.person.edit')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t('attendance.add.name')}
        autoCorrect={false}
        onSubmit={save}
      />
      <FormChoice control={form.control} name="teamId" label={t('attendance.add.team')} options={teams} />
    </Sheet>
  );
}
