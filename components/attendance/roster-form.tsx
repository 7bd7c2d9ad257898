import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Choice, Field, IconButton, Notice, Text } from '@/components/ui';
import { MOST_NAMES, readRoster } from '@/lib/attendance/roster';
import { planRoster, rosterIntents, type PlannedRow } from '@/lib/attendance/roster-plan';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import type { SheetForm } from './add-sheet';
import { useTeamOptions } from './use-team-options';

const FIRST_ROWS = 50;

type RowName = Pick<PlannedRow, 'line' | 'name'>;
const rowKey = ({ line, name }: RowName): string => `${line} ${name}`;

function Preview({ rows, onLeaveOut }: { rows: PlannedRow[]; onLeaveOut(row: RowName): void }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const fresh = rows.filter((row) => row.status === 'new').length;
  return (
    <Card list testID="roster-preview" style={styles.preview}>
      <Text variant="label" role="status">
        {t('attendance.roster.summary', { fresh, skipped: rows.length - fresh })}
      </Text>
      {rows.slice(0, showsAll ? undefined : FIRST_ROWS).map(({ line, name, teamName, status }, index) => (
        <View key={index} style={styles.row}>
          <Text variant="strong" color={status === 'new' ? 'ink' : 'muted'} style={styles.name}>
            {name}
          </Text>
          {status !== 'new' && <Badge tone="amber" label={t(`attendance.roster.${status}`)} />}
          <Text variant="caption" numberOfLines={1} style={styles.team}>
            {teamName ?? t('common.noTeam')}
          </Text>
          <IconButton
            icon="x"
            size={16}
            color="muted"
            label={t('attendance.roster.leaveOut', { name })}
            onPress={() => onLeaveOut({ line, name })}
          />
        </View>
      ))}
      {!showsAll && rows.length > FIRST_ROWS && (
        <Button
          compact
          variant="quiet"
          label={t('attendance.roster.showAll', { count: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

export function useRosterForm(firstTeamId: string | null, onDone: () => void): SheetForm {
  const { t } = useTranslation();
  const { act, newId } = useStore();
  const options = useTeamOptions();
  const [text, setText] = useState('');
  const [teamId, setTeamId] = useState(firstTeamId);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [busy, setBusy] = useState(false);

  const teams = options.flatMap(({ value, label }) => (value === null ? [] : [{ id: value, name: label }]));
  const roster = readRoster(
    text,
    teams.map((team) => team.name),
  );
  const people = useRows((rows) =>
    rows
      .all('staff_profiles')
      .filter((person) => !person.archived)
      .map(({ displayName, teamId: id }) => ({ displayName, teamId: id })),
  );
  const wanted = roster.rows.filter((row) => !leftOut.includes(rowKey(row)));
  const plan = planRoster(wanted, teams, people, teamId);
  const count = plan.rows.filter((row) => row.status === 'new').length;
  const { problem } = roster;

  async function submit() {
    setBusy(true);
    const { ok } = await act(...rosterIntents(plan, newId));
    setBusy(false);
    if (!ok) return;
    onDone();
    showToast({ text: t('attendance.roster.added', { count }), tone: 'success' });
  }

  return {
    dirty: text.trim() !== '',
    body: (
      <>
        <Field
          multiline
          numberOfLines={5}
          autoFocus
          autoCorrect={false}
          label={t('attendance.roster.label')}
          hint={t('attendance.roster.hint')}
          placeholder={t('attendance.roster.example')}
          value={text}
          onChangeText={setText}
          error={
            problem
              ? t(`attendance.roster.problems.${problem.code}`, { line: 0, ...problem, limit: MOST_NAMES })
              : undefined
          }
        />
        {teams.length > 0 && roster.rows.some((row) => row.team === '') && (
          <Choice
            label={t('attendance.roster.defaultTeam')}
            options={options}
            value={teamId}
            onChange={setTeamId}
          />
        )}
        {plan.newTeams.length > 0 && (
          <Notice tone="navy" text={t('attendance.roster.newTeams', { names: plan.newTeams.join(', ') })} />
        )}
        {plan.rows.length > 0 && (
          <Preview rows={plan.rows} onLeaveOut={(row) => setLeftOut([...leftOut, rowKey(row)])} />
        )}
      </>
    ),
    footer: (
      <Button
        label={t('attendance.roster.submit', { count })}
        disabled={count === 0}
        busy={busy}
        onPress={submit}
      />
    ),
  };
}

const styles = StyleSheet.create({
  preview: { paddingTop: space.md, paddingRight: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  team: { maxWidth: '40%' },
});
