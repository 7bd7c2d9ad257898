import type { Notice } from '@sro/domain';
import type { NotificationPermission } from './notifications';

const tapListeners = new Set<(chatRoomId: string) => void>();

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!isSecureContext || typeof Notification === 'undefined') return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askToNotify(): Promise<NotificationPermission> {
  if ((await notificationPermission()) === 'undetermined') await Notification.requestPermission();
  return notificationPermission();
}

export const asksUnprompted = false;

/** Always false: a system may hide a browser's notifications without telling it, so the page shows a toast too. */
export async function showNotification({ title, body, chatRoomId, messageId }: Notice): Promise<boolean> {
  if ((await notificationPermission()) !== 'granted') return false;
  // The tag makes one notification of those that several tabs raise.
  const options = { body, tag: messageId, icon: '/icon-192.png' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const open of tapListeners) open(chatRoomId);
    };
  } catch {
    // Phone browsers notify only through the service worker.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
  return false;
}

export function onNotificationTap(open: (chatRoomId: string) => void): () => void {
  tapListeners.add(open);
  return () => void tapListeners.delete(open);
}
