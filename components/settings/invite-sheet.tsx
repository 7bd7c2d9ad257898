import type { IssuedCode, Role } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, Notice, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { useSetup } from '@/lib/settings/use-setup';
import { useRequest } from '@/lib/use-request';
import { IssuedCodeCard } from './issued-code';
import { RoleChoice } from './role-choice';

interface InviteSheetProps {
  /** A name-only profile that the new account takes over. */
  staffProfileId?: string;
  onClose(): void;
}

export function InviteSheet({ staffProfileId, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useStore();
  const { teams, members } = useSetup();
  const person = useRows((rows) => rows.get('staff_profiles', staffProfileId));
  const [role, setRole] = useState<Role>('staff');
  const [pickedTeamId, setTeamId] = useState<string | null>(person?.teamId ?? null);

  const asksTeam = teams.length > 0 && (role === 'team_lead' || (role === 'staff' && !staffProfileId));
  const team = asksTeam ? teams.find(({ id }) => id === pickedTeamId) : undefined;
  const replacedLead = role === 'team_lead' && members.find(({ id }) => id === team?.leadMembershipId);
  const invite = useRequest(() =>
    api.post<IssuedCode>('/invites', { role, staffProfileId, teamId: team?.id }),
  );
  const title = person
    ? t('settings.invite.titleFor', { name: person.displayName })
    : t('settings.invite.action');

  if (invite.data) {
    return (
      <Sheet
        title={title}
        subtitle={[t(`common.roles.${role}`), team?.name].filter(Boolean).join(' · ')}
        onClose={onClose}
      >
        <IssuedCodeCard issued={invite.data} how={t('settings.invite.how')} />
        {!staffProfileId && (
          <Button variant="quiet" label={t('settings.invite.another')} onPress={invite.reset} />
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('settings.invite.submit')} busy={invite.busy} onPress={invite.run} />}
    >
      {person && (
        <Notice tone="navy" icon="link" text={t('settings.invite.linked', { name: person.displayName })} />
      )}
      <RoleChoice value={role} onChange={setRole} />
      {asksTeam && (
        <Choice
          label={t(role === 'team_lead' ? 'settings.invite.leads' : 'settings.invite.team')}
          hint={
            replacedLead ? t('settings.invite.replacesLead', { name: replacedLead.displayName }) : undefined
          }
          options={[
            ...teams.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('common.noTeam') },
          ]}
          value={pickedTeamId}
          onChange={setTeamId}
        />
      )}
      {invite.problem && <Notice tone="crimson" text={invite.problem} />}
    </Sheet>
  );
}
