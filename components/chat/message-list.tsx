import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@sro/domain';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button, Text, useLayout } from '@/components/ui';
import type { MessageFeed } from '@/lib/chat/use-messages';
import { useTranslation } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { MessageRow } from './message-row';

const NEAR_END = 60;

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  feed: MessageFeed;
  onMenu(message: Message): void;
  ref?: Ref<MessageListHandle>;
}

/** Oldest first. It follows new messages until the reader scrolls back. */
export function MessageList({ feed, onMenu, ref }: MessageListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useStore();
  const { gutter } = useLayout();
  const list = useRef<FlashListRef<Message>>(null);
  const place = useRef({ following: true, offset: 0, size: 0 });
  const { messages, status } = feed;
  const dayOf = (message?: Message) =>
    message && instantDateLabel(message.createdAt, store.timezone, i18n.language, 'full');

  function follow() {
    if (place.current.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({
    showLatest() {
      place.current.following = true;
      follow();
    },
  }));

  // Content that grows moves the end away too, so only a move upwards stops the following.
  function track({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const { following, offset, size } = place.current;
    const nearEnd = contentSize.height - layoutMeasurement.height - y < NEAR_END;
    const movedUp = y < offset && offset - y > size - contentSize.height;
    place.current = { following: nearEnd || (following && !movedUp), offset: y, size: contentSize.height };
  }

  function loadEarlier() {
    place.current.following = false;
    (status === 'error' ? feed.retry : feed.loadMore)();
  }

  const earlier = (feed.hasMore || status !== 'ready') && (
    <Button
      compact
      variant="quiet"
      label={t(status === 'error' ? 'chat.earlierFailed' : 'chat.earlier')}
      busy={feed.loadingMore || status === 'loading'}
      onPress={loadEarlier}
    />
  );
  return (
    <FlashList
      ref={list}
      testID="messages"
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      extraData={i18n.language}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.sm }}
      ListHeaderComponent={<View>{earlier}</View>}
      onScroll={({ nativeEvent }) => track(nativeEvent)}
      onContentSizeChange={follow}
      onLayout={follow}
      renderItem={({ item, index }) => (
        <>
          {dayOf(item) !== dayOf(messages[index - 1]) && (
            <Text variant="label" center style={styles.day}>
              {dayOf(item)}
            </Text>
          )}
          <MessageRow message={item} onMenu={onMenu} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
});
