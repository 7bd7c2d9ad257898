import { intent, reportReasonField, type Message } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { Card, ListRow, Sheet, Text } from '@/components/ui';
import { summaryOf } from '@/lib/chat/words';
import { copyAndTell } from '@/lib/copy';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { showToast } from '@/lib/toast';
import { OneLineSheet } from './one-line-sheet';
import { ProfileSheet } from './profile-sheet';
import { Reactions } from './reactions';

interface MessageMenuProps {
  message: Message;
  onReply(message: Message): void;
  onClose(): void;
}

export function MessageMenu({ message, onReply, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation();
  const { me, act, newId } = useStore();
  const [sheet, setSheet] = useState<'report' | 'profile'>();
  const sender = useRows((rows) => rows.get('memberships', message.senderId));
  const pinned = useRows((rows) => rows.get('chat_rooms', message.roomId)?.pinnedMessageId === message.id);
  const summary = summaryOf(t, message);

  const closing = (run: () => unknown) => () => {
    void run();
    onClose();
  };
  const copy = () => copyAndTell(summary);
  const pin = () =>
    act(intent('chat_rooms', 'pin', { id: message.roomId, messageId: pinned ? null : message.id }));
  const pinLabel = t(pinned ? 'chat.message.unpin' : 'chat.message.pin');

  return (
    <Sheet title={sender?.displayName ?? ''} onClose={onClose}>
      <Text color="muted" numberOfLines={3}>
        {summary}
      </Text>
      <Reactions messageId={message.id} onPicked={onClose} />
      <Card list>
        <ListRow
          icon="corner-up-left"
          chevron={false}
          title={t('chat.message.reply')}
          onPress={closing(() => onReply(message))}
        />
        {message.body !== '' && (
          <ListRow icon="copy" chevron={false} title={t('common.copy')} onPress={closing(copy)} />
        )}
        <ListRow icon="bookmark" chevron={false} title={pinLabel} onPress={closing(pin)} />
        {sender && sender.id !== me.id && (
          <>
            <ListRow
              icon="user"
              title={t('chat.message.profile', { name: sender.displayName })}
              onPress={() => setSheet('profile')}
            />
            <ListRow icon="flag" danger title={t('chat.report.action')} onPress={() => setSheet('report')} />
          </>
        )}
      </Card>
      {sheet === 'profile' && sender && <ProfileSheet member={sender} onClose={onClose} />}
      {sheet === 'report' && (
        <OneLineSheet
          title={t('chat.report.action')}
          subtitle={t('chat.report.hint')}
          label={t('chat.report.reason')}
          field={reportReasonField}
          submitLabel={t('chat.message.send')}
          intentOf={(reason) => intent('reports', 'add', { id: newId(), messageId: message.id, reason })}
          onSent={closing(() => showToast({ tone: 'success', text: t('chat.report.sent') }))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Sheet>
  );
}
