import type { ChatRoom } from '@sro/domain';
import type { ReactNode } from 'react';
import { crowdedChats } from '@/lib/chat/chat-list';
import { useChatServices } from '@/lib/chat/use-chat-services';
import { useLatestUnblocked } from '@/lib/chat/use-messages';
import { useSession } from '@/lib/session';
import { useRows, useStore } from '@/lib/store';

function Uncrowding({ room }: { room: ChatRoom }) {
  useLatestUnblocked(room);
  return null;
}

function Running() {
  useChatServices();
  const { me } = useStore();
  const crowded = useRows((rows) => crowdedChats(rows, me.id));
  return crowded.map((room) => <Uncrowding key={room.id} room={room} />);
}

export function ChatServices(): ReactNode {
  return useSession().status === 'ready' && <Running />;
}
