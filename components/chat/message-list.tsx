import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@sro/domain';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Button, Text, useLayout } from '@/components/ui';
import type { MessageFeed, Pager } from '@/lib/chat/use-messages';
import { useTranslation } from '@/lib/i18n';
import { instantDateLabel } from '@/lib/i18n/dates';
import { useStore } from '@/lib/store';
import { colors, radius, space } from '@/lib/theme';
import { MessageRow } from './message-row';

const NEAR_END = 60;

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  feed: MessageFeed;
  onMenu(message: Message): void;
  /** Makes each message a way to its place in the chat. */
  onOpen?(message: Message): void;
  /** The message at which the list opens, in place of its end. */
  markedId?: string;
  ref?: Ref<MessageListHandle>;
}

/** Oldest first. It follows new messages until the reader scrolls back. */
export function MessageList({ feed, onMenu, onOpen, markedId, ref }: MessageListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useStore();
  const { gutter } = useLayout();
  const list = useRef<FlashListRef<Message>>(null);
  const place = useRef({ following: !markedId, offset: 0, size: 0 });
  const { messages } = feed;
  const marked = messages.findIndex(({ id }) => id === markedId);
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
    place.current = {
      following: !markedId && (nearEnd || (following && !movedUp)),
      offset: y,
      size: contentSize.height,
    };
  }

  const more = ({ hasMore, status, loadingMore, retry, loadMore }: Pager, side: 'earlier' | 'later') =>
    (hasMore || status !== 'ready') && (
      <Button
        compact
        variant="quiet"
        label={t(status === 'error' ? `chat.${side}Failed` : `chat.${side}`)}
        busy={loadingMore || status === 'loading'}
        onPress={() => {
          place.current.following = false;
          (status === 'error' ? retry : loadMore)();
        }}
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
      maintainVisibleContentPosition={{ startRenderingFromBottom: marked < 0 }}
      initialScrollIndex={marked < 0 ? undefined : marked}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.sm }}
      ListHeaderComponent={<View>{more(feed, 'earlier')}</View>}
      ListFooterComponent={<View>{feed.later && more(feed.later, 'later')}</View>}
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
          <View {...(item.id === markedId && { style: styles.marked, testID: 'found' })}>
            <MessageRow message={item} onMenu={onMenu} onOpen={onOpen} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
  marked: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.navyWash,
  },
});
