import { confirm } from '@/lib/dialog';
import { t } from '@/lib/i18n';
import { openSystemSettings } from '@/lib/platform/system-settings';

/** Says what a refused permission is for, and leads to Settings. A web page can only say where they are. */
export async function explainRefusal(permission: 'camera' | 'microphone' | 'library'): Promise<void> {
  const title = t(`chat.permission.${permission}.title`);
  const why = t(`chat.permission.${permission}.why`);
  if (!openSystemSettings) {
    const message = `${why} ${t('chat.permission.inBrowser')}`;
    await confirm({ title, message, confirmLabel: t('common.ok'), cancelLabel: null });
  } else if (await confirm({ title, message: why, confirmLabel: t('chat.permission.open') })) {
    await openSystemSettings();
  }
}
