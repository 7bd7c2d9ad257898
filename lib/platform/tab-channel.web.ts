import type { TabChannel, TabMessage } from '@/lib/sync/ports';

// Unlike Web Locks, this exists on plain HTTP too.
const channel = new BroadcastChannel('sro:ops');

export const tabChannel: TabChannel = {
  post: (message) => channel.postMessage(message),
  subscribe(listener) {
    const onMessage = ({ data }: MessageEvent<TabMessage>): void => listener(data);
    channel.addEventListener('message', onMessage);
    return () => channel.removeEventListener('message', onMessage);
  },
};
