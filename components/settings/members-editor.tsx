import { matchesName, ROLES, type Membership } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Badge, Button, Card, EmptyState, ListRow, SearchField, Section } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';
import { useSetup } from '@/lib/settings/use-setup';
import { InviteSheet } from './invite-sheet';
import { MemberSheet } from './member-sheet';

const SEARCH_FROM = 8;

export function MembersEditor(): ReactNode {
  const { t } = useTranslation();
  const { me, members, teams } = useSetup();
  const profiles = useRows((rows) => rows.all('staff_profiles'));
  const [query, setQuery] = useState('');
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = members.find((member) => member.id === openId);
  const shown = members.filter((member) => matchesName(member.displayName, query));

  const teamsOf = (member: Membership) => {
    const teamId = profiles.find((profile) => profile.id === member.staffProfileId)?.teamId;
    return teams
      .filter((team) => team.id === teamId || team.leadMembershipId === member.id)
      .map((team) => team.name)
      .join(', ');
  };

  return (
    <>
      <Button icon="user-plus" label={t('settings.invite.action')} onPress={() => setInviting(true)} />
      {(members.length >= SEARCH_FROM || query !== '') && (
        <SearchField label={t('settings.members.find')} value={query} onChangeText={setQuery} />
      )}
      {shown.length === 0 && <EmptyState icon="search" title={t('settings.members.noMatch')} />}
      {ROLES.map((role) => {
        const group = shown.filter((member) => member.role === role);
        return (
          group.length > 0 && (
            <Section key={role} title={`${t(`common.roles.${role}`)} · ${group.length}`}>
              <Card list>
                {group.map((member) => (
                  <ListRow
                    key={member.id}
                    icon="user"
                    title={member.displayName}
                    subtitle={teamsOf(member)}
                    right={member.id === me.id && <Badge label={t('settings.members.you')} />}
                    onPress={() => setOpenId(member.id)}
                  />
                ))}
              </Card>
            </Section>
          )
        );
      })}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
