import { intent, nameField, type Team } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Card, EmptyState, ListRow, Section } from '@/components/ui';
import { problemWith } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { usePending, useRows, useStore } from '@/lib/store';
import { freeName } from '@/lib/settings/free-name';
import { useSetup } from '@/lib/settings/use-setup';
import { AddLine, type Finishable } from './add-line';
import { TeamSheet } from './team-sheet';

function AddTeam({ teams, ref }: Finishable & { teams: Team[] }) {
  const { t } = useTranslation();
  const { act, newId } = useStore();
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const problem = problemWith(
    freeName(
      nameField,
      teams.map((team) => team.name),
    ),
    name,
  );

  const add = async () => {
    setTried(Boolean(problem));
    if (problem) return false;
    setName('');
    const { ok } = await act(intent('teams', 'create', { id: newId(), name }));
    if (!ok) setName(name);
    return ok;
  };

  return (
    <AddLine
      label={t('settings.teams.field')}
      placeholder={t('settings.teams.placeholder')}
      error={tried ? problem : undefined}
      value={name}
      onChangeText={setName}
      onAdd={add}
      ref={ref}
    />
  );
}

function TeamRow({ team, onPress }: { team: Team; onPress(): void }) {
  const { t } = useTranslation();
  const { members, rates } = useSetup();
  const count = useRows((rows) => rows.all('staff_profiles')).filter(
    (person) => person.teamId === team.id && !person.archived,
  ).length;
  const lead = members.find((member) => member.id === team.leadMembershipId);
  const facts = [
    t('settings.teams.people', { count }),
    lead ? t('settings.teams.ledBy', { name: lead.displayName }) : t('settings.teams.noLead'),
    rates.find((rate) => rate.id === team.rateTableId)?.name,
  ];
  return (
    <ListRow
      icon="users"
      title={team.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      pending={usePending('teams', team.id)}
      onPress={onPress}
    />
  );
}

export function TeamsEditor({ ref }: Finishable): ReactNode {
  const { t } = useTranslation();
  const { teams } = useSetup();
  const [editingId, setEditingId] = useState<string>();
  const editing = teams.find((team) => team.id === editingId);

  return (
    <>
      <AddTeam ref={ref} teams={teams} />
      {teams.length === 0 ? (
        <EmptyState icon="users" title={t('settings.teams.empty')} message={t('settings.teams.emptyHint')} />
      ) : (
        <Section title={t('settings.teams.count', { count: teams.length })}>
          <Card list>
            {teams.map((team) => (
              <TeamRow key={team.id} team={team} onPress={() => setEditingId(team.id)} />
            ))}
          </Card>
        </Section>
      )}
      {editing && <TeamSheet team={editing} onClose={() => setEditingId(undefined)} />}
    </>
  );
}
