import {
  intent,
  mayGrant,
  mayResetPassword,
  type Intent,
  type IssuedCode,
  type Membership,
} from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, ListRow, Notice, Sheet } from '@/components/ui';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { refusalText, useStore } from '@/lib/store';
import { useSetup } from '@/lib/settings/use-setup';
import { showToast } from '@/lib/toast';
import { useRequest } from '@/lib/use-request';
import { IssuedCodeCard } from './issued-code';
import { RoleChoice } from './role-choice';

export function MemberSheet({ member, onClose }: { member: Membership; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api, attempt } = useStore();
  const { me, members } = useSetup();
  const [role, setRole] = useState(member.role);
  const { id, displayName: name } = member;

  const lastOwner = member.role === 'owner' && members.filter((other) => other.role === 'owner').length === 1;
  const locked = !mayGrant(me, member.role)
    ? t('settings.members.ownersOnly')
    : lastOwner && t('settings.members.lastOwner');

  const change = useRequest(async ({ action, done }: { action: Intent; done: string }) => {
    const result = await attempt(action);
    if (!result.ok) return refusalText(result.refusal);
    showToast({ text: done, tone: 'success' });
    onClose();
    return null;
  });
  const reset = useRequest(() => api.post<IssuedCode & { username: string }>(`/members/${id}/reset-code`));

  const changeRole = async () => {
    const question = {
      title: t('settings.members.ownRoleTitle'),
      message: t('settings.members.ownRoleMessage'),
      confirmLabel: t('settings.members.changeRole'),
      danger: true,
    };
    if (id === me.id && !(await confirm(question))) return;
    change.run({
      action: intent('memberships', 'set_role', { id, role }),
      done: t('settings.members.roleChanged', { name, role: t(`common.roles.${role}`) }),
    });
  };
  const remove = async () => {
    const question = {
      title: t('settings.members.removeTitle', { name }),
      message: t('settings.members.removeMessage'),
      confirmLabel: t('settings.members.remove'),
      danger: true,
    };
    if (await confirm(question))
      change.run({
        action: intent('memberships', 'deactivate', { id }),
        done: t('settings.members.removed', { name }),
      });
  };
  const issueReset = async () => {
    const question = {
      title: t('settings.members.resetTitle', { name }),
      message: t('settings.members.resetMessage'),
      confirmLabel: t('settings.members.resetCode'),
    };
    if (await confirm(question)) reset.run();
  };

  const problem = change.data ?? change.problem ?? reset.problem;
  const footer = role !== member.role && !reset.data && (
    <Button label={t('settings.members.changeRole')} busy={change.busy} onPress={changeRole} />
  );

  return (
    <Sheet title={name} subtitle={t(`common.roles.${member.role}`)} onClose={onClose} footer={footer}>
      {reset.data ? (
        <IssuedCodeCard
          issued={reset.data}
          username={reset.data.username}
          how={t('settings.members.resetHow', { name })}
        />
      ) : locked ? (
        <Notice tone="navy" icon="lock" text={locked} />
      ) : (
        <>
          <RoleChoice value={role} onChange={setRole} />
          <Card list>
            {mayResetPassword(me.role, member.role) && (
              <ListRow
                icon="key"
                title={t('settings.members.resetCode')}
                disabled={reset.busy}
                onPress={issueReset}
              />
            )}
            <ListRow
              icon="user-x"
              danger
              title={t('settings.members.remove')}
              disabled={change.busy}
              onPress={remove}
            />
          </Card>
        </>
      )}
      {problem && <Notice tone="crimson" text={problem} />}
    </Sheet>
  );
}
