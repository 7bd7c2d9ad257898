import type { Message } from '@sro/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, LoadingState } from '@/components/ui';
import { useAround } from '@/lib/chat/use-messages';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { MessageList } from './message-list';

interface FoundMessageProps {
  message: Message;
  onMenu(message: Message): void;
  onLeave(): void;
}

/** A search result at its place in the chat. */
export function FoundMessage({ message, onMenu, onLeave }: FoundMessageProps): ReactNode {
  const { t } = useTranslation();
  const feed = useAround(message);
  const [opened, setOpened] = useState(false);
  if (!opened && feed.status !== 'loading' && feed.later.status !== 'loading') setOpened(true);
  if (!opened) return <LoadingState />;
  return (
    <>
      <MessageList feed={feed} markedId={message.id} onMenu={onMenu} />
      <Button
        compact
        variant="secondary"
        icon="arrow-down"
        label={t('chat.latest')}
        onPress={onLeave}
        style={styles.leave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leave: { alignSelf: 'center', marginTop: space.xs },
});
