import { useEffect, useState, type ReactNode } from 'react';
import { Button, Choice, Header, Notice, Screen, Text } from '@/components/ui';
import { chooseNoticeLevel, NOTICE_LEVELS, noticeLevel } from '@/lib/chat/push-gateway';
import { useTranslation } from '@/lib/i18n';
import { watchForeground } from '@/lib/platform/foreground';
import {
  askToNotify,
  notificationPermission,
  type NotificationPermission,
} from '@/lib/platform/notifications';
import { openSystemSettings } from '@/lib/platform/system-settings';
import { useStore } from '@/lib/store';
import { useObservable } from '@/lib/use-observable';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const level = useObservable(noticeLevel);
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const check = () => void notificationPermission().then(setPermission);
    check();
    return watchForeground(check);
  }, []);

  return (
    <Screen width="form" header={<Header back title={t('chat.notifications.title')} />}>
      {permission && (
        <Notice
          tone={permission === 'granted' ? 'green' : 'amber'}
          icon="bell"
          text={t(`chat.notifications.${permission}`)}
        />
      )}
      {permission === 'undetermined' && (
        <Button label={t('chat.notifications.allow')} onPress={() => askToNotify().then(setPermission)} />
      )}
      {permission === 'denied' &&
        (openSystemSettings ? (
          <Button label={t('chat.permission.open')} onPress={openSystemSettings} />
        ) : (
          <Text>{t('chat.permission.inBrowser')}</Text>
        ))}
      <Choice
        label={t('chat.notifications.level')}
        value={level}
        onChange={(chosen) => void chooseNoticeLevel(me.id, chosen)}
        options={NOTICE_LEVELS.map((value) => ({ value, label: t(`chat.notifications.levels.${value}`) }))}
      />
      {me.role === 'staff' && <Text color="muted">{t('chat.notifications.onDuty')}</Text>}
      <Text color="muted">{t('chat.notifications.whileRunning')}</Text>
    </Screen>
  );
}
