import { blockOf, chatTitle, cleanLine, othersIn, type ChatRoom, type Message } from '@sro/domain';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  Header,
  IconButton,
  LoadingState,
  Notice,
  Screen,
  SearchField,
  useLayout,
} from '@/components/ui';
import { InFront } from '@/components/ui/screen';
import { chatOnScreen } from '@/lib/chat/use-chat-services';
import { useConversation, useReadMark } from '@/lib/chat/use-messages';
import { useTranslation } from '@/lib/i18n';
import { useRows, useStore } from '@/lib/store';
import { space } from '@/lib/theme';
import { Composer } from './composer';
import { FoundMessage } from './found-message';
import { MessageList, type MessageListHandle } from './message-list';
import { MessageMenu } from './message-menu';
import { PinnedBar } from './pinned-bar';
import { MembersSheet, UnblockButton } from './profile-sheet';
import { SearchResults } from './search-results';
import { Uploads } from './uploads';

const TYPING_PAUSE_MS = 250;

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

export function ChatRoomView({ room }: { room: ChatRoom }): ReactNode {
  const { id, kind } = room;
  const { t } = useTranslation();
  const { me } = useStore();
  const { gutter } = useLayout();
  const [search, setSearch] = useState<string | null>(null);
  const [menuFor, setMenuFor] = useState<Message>();
  const [found, setFound] = useState<Message>();
  const [replyTo, setReplyTo] = useState<Message>();
  const [listingMembers, setListingMembers] = useState(false);
  const list = useRef<MessageListHandle>(null);
  const title = useRows((rows) => chatTitle(rows, room, me.id));
  const others = useRows((rows) => othersIn(rows, id, me.id));
  const blockId = useRows((rows) =>
    kind === 'direct' && others[0] ? blockOf(rows, me.id, others[0].id)?.id : undefined,
  );
  const feed = useConversation(id);
  const query = useAfterPause(cleanLine(search ?? ''));
  const searching = search !== null;

  const onScreen = use(InFront) && !query && !found;
  useReadMark(id, onScreen);
  useEffect(() => {
    if (!onScreen) return;
    chatOnScreen.set(id);
    return () => void (chatOnScreen.get() === id && chatOnScreen.set(null));
  }, [id, onScreen]);

  function reply(message: Message) {
    setSearch(null);
    setReplyTo(message);
  }
  function open(message: Message) {
    setSearch(null);
    setFound(message);
  }
  function sent() {
    setFound(undefined);
    setReplyTo(undefined);
    list.current?.showLatest();
  }

  const header = (
    <Header
      back
      title={title}
      subtitle={kind !== 'direct' && t('chat.memberCount', { count: others.length + 1 })}
      right={
        <>
          <IconButton
            icon={searching ? 'x' : 'search'}
            color="white"
            label={t(searching ? 'chat.search.close' : 'chat.search.label')}
            onPress={() => setSearch(searching ? null : '')}
          />
          <IconButton
            icon="users"
            color="white"
            label={t('chat.members')}
            onPress={() => setListingMembers(true)}
          />
        </>
      }
    />
  );
  const footer = !searching && (
    <>
      <Uploads roomId={id} />
      <Composer roomId={id} replyTo={replyTo} onEndReply={() => setReplyTo(undefined)} onSent={sent} />
    </>
  );

  return (
    <Screen bleed scroll={false} header={header} footer={footer}>
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        {searching ? (
          <SearchField
            autoFocus
            maxLength={100}
            label={t('chat.search.label')}
            value={search}
            onChangeText={setSearch}
          />
        ) : (
          <PinnedBar room={room} />
        )}
        {blockId && (
          <Notice
            text={t('chat.blocking.notice', { name: title })}
            right={<UnblockButton compact blockId={blockId} />}
          />
        )}
      </View>
      {query ? (
        <SearchResults roomId={id} query={query} onMenu={setMenuFor} onOpen={open} />
      ) : found ? (
        <FoundMessage
          key={found.id}
          message={found}
          onMenu={setMenuFor}
          onLeave={() => setFound(undefined)}
        />
      ) : feed.messages.length > 0 ? (
        <MessageList ref={list} feed={feed} onMenu={setMenuFor} />
      ) : feed.status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="message-circle"
          title={t('chat.empty')}
          message={searching ? undefined : t('chat.emptyHint')}
        />
      )}
      {menuFor && <MessageMenu message={menuFor} onReply={reply} onClose={() => setMenuFor(undefined)} />}
      {listingMembers && <MembersSheet roomId={id} onClose={() => setListingMembers(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { zIndex: 1, gap: space.sm, paddingTop: space.sm },
});
