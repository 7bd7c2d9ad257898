import type { ReactNode } from 'react';
import { mayGrant, ROLES, type Role } from '@sro/domain';
import { Choice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useSetup } from '@/lib/settings/use-setup';

/** The roles that this member may give, and what the picked one can do. */
export function RoleChoice({ value, onChange }: { value: Role; onChange(role: Role): void }): ReactNode {
  const { t } = useTranslation();
  const { me } = useSetup();
  const options = ROLES.filter((role) => mayGrant(me, role))
    .reverse()
    .map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  return (
    <Choice
      label={t('settings.members.role')}
      hint={t(`settings.members.can.${value}`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
