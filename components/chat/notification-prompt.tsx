import { useEffect, useState, type ReactNode } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { watchForeground } from '@/lib/platform/foreground';
import {
  askToNotify,
  notificationPermission,
  type NotificationPermission,
} from '@/lib/platform/notifications';
import { openSystemSettings } from '@/lib/platform/system-settings';

/** Whether this device shows notifications, and how to turn them on. `brief` only offers the first question. */
export function NotificationPrompt({ brief }: { brief?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const check = () => void notificationPermission().then(setPermission);
    check();
    return watchForeground(check);
  }, []);

  const allow = permission === 'undetermined' && (
    <Button
      icon="bell"
      variant={brief ? 'secondary' : 'primary'}
      label={t('chat.notifications.allow')}
      onPress={() => askToNotify().then(setPermission)}
    />
  );
  if (brief || !permission) return allow;
  return (
    <>
      <Notice
        tone={permission === 'granted' ? 'green' : 'amber'}
        icon="bell"
        text={t(`chat.notifications.${permission}`)}
      />
      {allow}
      {permission === 'denied' &&
        (openSystemSettings ? (
          <Button label={t('chat.permission.open')} onPress={openSystemSettings} />
        ) : (
          <Text>{t('chat.permission.inBrowser')}</Text>
        ))}
    </>
  );
}
