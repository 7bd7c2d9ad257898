import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChatRoomView } from '@/components/chat/chat-room';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useRows } from '@/lib/store';

export default function ChatRoomScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const room = useRows((rows) => rows.get('chat_rooms', id));
  if (room) return <ChatRoomView key={room.id} room={room} />;
  return (
    <Screen header={<Header back title={t('common.tabs.chat')} />}>
      <EmptyState icon="message-circle" title={t('chat.gone')} message={t('chat.goneHint')} />
    </Screen>
  );
}
