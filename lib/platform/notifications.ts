import type { Notice } from '@sro/domain';
import * as Notifications from 'expo-notifications';
import { t } from '@/lib/i18n';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

const CHANNEL = 'chat';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function notificationPermission(): Promise<NotificationPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function askToNotify(): Promise<NotificationPermission> {
  // Android asks its question only once the app has a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('chat.notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).status;
}

/** Phones ask at the first start. Browsers accept the question only from a tap. */
export const asksUnprompted: boolean = true;

/** True when the system shows it over the open app, so that no toast is needed. */
export async function showNotification({ title, body, chatRoomId, messageId }: Notice): Promise<boolean> {
  if ((await notificationPermission()) !== 'granted') return false;
  await Notifications.scheduleNotificationAsync({
    identifier: messageId,
    content: { title, body, sound: true, data: { chatRoomId } },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

export function onNotificationTap(open: (chatRoomId: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(String(response.notification.request.content.data.chatRoomId));
  }
  // A tap that started the app came before anything listened.
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
