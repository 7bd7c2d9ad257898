import type { Notice } from '@sro/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { t } from '@/lib/i18n';
import { observable } from '@/lib/observable';
import { onNotificationTap, showNotification } from '@/lib/platform/notifications';
import { useEngine, useStore } from '@/lib/store';
import { showToast } from '@/lib/toast';
import { isWanted, localPushGateway, noticeLevel, restoreNoticeLevel } from './push-gateway';
import { tidyUploads } from './uploader';
import { tidyDownloads } from './use-media';
import { openChat } from './use-start-chat';
import { summaryOf } from './words';

/** The chat that is on screen, whose messages need no notification. */
export const chatOnScreen = observable<string | null>(null);

async function present(notice: Notice): Promise<void> {
  const seen = chatOnScreen.get() === notice.chatRoomId && AppState.currentState === 'active';
  if (seen || !isWanted(notice, noticeLevel.get())) return;
  const body = summaryOf(t, {
    ...notice,
    body: ['image', 'video', 'voice'].includes(notice.kind) ? '' : notice.body,
  });
  if (await showNotification({ ...notice, body }).catch(() => false)) return;
  const text = `${notice.title}: ${[...body].slice(0, 80).join('')}`;
  const action = { label: t('chat.notifications.open'), run: () => openChat(notice.chatRoomId) };
  // A plain toast with an action would take the place of the board's Undo.
  showToast(notice.cause === 'request' ? { text, tone: 'warning', action } : { text });
}

/** What chat does for as long as a store is open, whichever screen is showing. */
export function useChatServices(): void {
  const engine = useEngine();
  const client = useQueryClient();
  const myId = useStore().me.id;

  useEffect(() => {
    const gateway = localPushGateway(engine);
    void Promise.allSettled([restoreNoticeLevel(myId), gateway.register()]);
    const stops = [
      gateway.onReceive(present),
      onNotificationTap(openChat),
      tidyUploads(engine),
      tidyDownloads(client),
    ];
    return () => stops.forEach((stop) => stop());
  }, [engine, client, myId]);
}
