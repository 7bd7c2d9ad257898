import type { ReactNode } from 'react';
import { useChatServices } from '@/lib/chat/use-chat-services';
import { useSession } from '@/lib/session';

function Running() {
  useChatServices();
  return null;
}

export function ChatServices(): ReactNode {
  return useSession().status === 'ready' && <Running />;
}
