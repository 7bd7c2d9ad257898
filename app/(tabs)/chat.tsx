import { useState, type ReactNode } from 'react';
import { ChatRow } from '@/components/chat/chat-row';
import { NewChatSheet } from '@/components/chat/new-chat-sheet';
import { NotificationPrompt } from '@/components/chat/notification-prompt';
import { RequestList } from '@/components/requests/request-list';
import { AddButton, Card, Header, Screen } from '@/components/ui';
import { chatLines } from '@/lib/chat/chat-list';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';

export default function ChatListScreen(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const [starting, setStarting] = useState(false);
  const lines = useRows((rows) => chatLines(rows, me.id));
  return (
    <Screen
      header={<Header title={t('common.tabs.chat')} />}
      floating={<AddButton label={t('chat.new.title')} onPress={() => setStarting(true)} />}
    >
      <RequestList />
      <Card list>
        {lines.map((line) => (
          <ChatRow key={line.id} line={line} />
        ))}
      </Card>
      <NotificationPrompt brief />
      {starting && <NewChatSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}
