import type { ReactNode } from 'react';
import { NotificationPrompt } from '@/components/chat/notification-prompt';
import { Choice, Header, Screen, Text } from '@/components/ui';
import { chooseNoticeLevel, NOTICE_LEVELS, noticeLevel } from '@/lib/chat/push-gateway';
import { useTranslation } from '@/lib/i18n';
import { useStore } from '@/lib/store';
import { useObservable } from '@/lib/use-observable';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { me } = useStore();
  const level = useObservable(noticeLevel);
  return (
    <Screen width="form" header={<Header back title={t('chat.notifications.title')} />}>
      <NotificationPrompt />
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
