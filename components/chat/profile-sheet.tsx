import { blockOf, intent, othersIn, type Membership } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Button, ListRow, Sheet } from '@/components/ui';
import { useStartChat } from '@/lib/chat/use-start-chat';
import { confirm } from '@/lib/dialog';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';

export function UnblockButton({ blockId, compact }: { blockId: string; compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { act } = useStore();
  const unblock = () => act(intent('blocks', 'remove', { id: blockId }));
  return <Button variant="secondary" compact={compact} label={t('chat.profile.unblock')} onPress={unblock} />;
}

export function ProfileSheet({ member, onClose }: { member: Membership; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { me, act, newId } = useStore();
  const startChat = useStartChat();
  const blockId = useRows((rows) => blockOf(rows, me.id, member.id)?.id);

  async function block() {
    const agreed = await confirm({
      title: t('chat.blocking.question', { name: member.displayName }),
      message: t('chat.blocking.effect'),
      confirmLabel: t('chat.profile.block'),
      danger: true,
    });
    if (agreed && (await act(intent('blocks', 'add', { id: newId(), blockedId: member.id }))).ok) onClose();
  }

  return (
    <Sheet title={member.displayName} subtitle={t(`common.roles.${member.role}`)} onClose={onClose}>
      {member.active && !blockId && (
        <Button
          icon="message-circle"
          label={t('chat.profile.message')}
          onPress={async () => (await startChat([member.id])) && onClose()}
        />
      )}
      {blockId ? (
        <UnblockButton blockId={blockId} />
      ) : (
        <Button variant="danger" icon="slash" label={t('chat.profile.block')} onPress={block} />
      )}
    </Sheet>
  );
}

export function MembersSheet({ roomId, onClose }: { roomId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const others = useRows((rows) => othersIn(rows, roomId, me.id));
  const [shown, setShown] = useState<Membership>();
  return (
    <Sheet title={t('chat.members')} onClose={onClose}>
      {[me, ...others].map((member) => (
        <ListRow
          key={member.id}
          icon="user"
          title={member.displayName}
          subtitle={t(`common.roles.${member.role}`)}
          onPress={member === me ? undefined : () => setShown(member)}
        />
      ))}
      {shown && <ProfileSheet member={shown} onClose={onClose} />}
    </Sheet>
  );
}
