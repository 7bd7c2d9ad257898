import { intent, sameName } from '@sro/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, FormChoice, FormField, Notice } from '@/components/ui';
import { clockIn, personSchema } from '@/lib/attendance/duty';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import type { SheetForm } from './add-sheet';
import { useTeamOptions } from './use-team-options';

export function useNameForm(firstTeamId: string | null): SheetForm {
  const { t } = useTranslation();
  const { act, newId } = useStore();
  const teams = useTeamOptions();
  const form = useZodForm(personSchema, { displayName: '', teamId: firstTeamId });
  const [added, setAdded] = useState<string | null>(null);
  const typed = form.watch('displayName');
  const namesakes = useRows((rows) =>
    typed.trim() === ''
      ? []
      : rows
          .all('staff_profiles')
          .filter((person) => sameName(person.displayName, typed))
          .map(({ id, displayName, archived, teamId }) => ({
            id,
            archived,
            name: displayName,
            team: rows.get('teams', teamId)?.name,
          })),
  );

  function finish(name: string) {
    setAdded(name);
    form.reset({ displayName: '', teamId: form.getValues('teamId') }, { keepFieldsRef: true });
    form.setFocus('displayName');
  }
  const submit = (onDuty: boolean) =>
    form.handleSubmit(async (fields) => {
      const id = newId();
      const create = intent('staff_profiles', 'create', { id, ...fields });
      if ((await act(create, ...(onDuty ? [clockIn(id, newId())] : []))).ok) finish(fields.displayName);
    })();
  async function restore(id: string, name: string) {
    if ((await act(intent('staff_profiles', 'restore', { id }))).ok) finish(name);
  }
  const busy = form.formState.isSubmitting;

  return {
    dirty: typed.trim() !== '',
    body: (
      <>
        <FormField
          control={form.control}
          name="displayName"
          label={t('attendance.add.name')}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmit={() => busy || submit(false)}
        />
        {teams.length > 1 && (
          <FormChoice control={form.control} name="teamId" label={t('attendance.add.team')} options={teams} />
        )}
        {namesakes.map(({ id, name, team = t('common.noTeam'), archived }) =>
          archived ? (
            <Notice
              key={id}
              tone="navy"
              text={t('attendance.add.wasArchived', { name, team })}
              right={
                <Button
                  compact
                  variant="secondary"
                  label={t('attendance.add.restore')}
                  onPress={() => restore(id, name)}
                />
              }
            />
          ) : (
            <Notice key={id} text={t('attendance.add.namesake', { name, team })} />
          ),
        )}
        {added !== null && typed === '' && (
          <View role="status">
            <Notice tone="green" icon="check" text={t('attendance.add.added', { name: added })} />
          </View>
        )}
      </>
    ),
    footer: (
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('attendance.add.addAndClockIn')}
          disabled={busy}
          onPress={() => submit(true)}
        />
        <Button label={t('common.add')} disabled={busy} onPress={() => submit(false)} style={styles.main} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 1 },
});
