import { useInfiniteQuery } from '@tanstack/react-query';
import {
  compact,
  intent,
  RECENT_MESSAGES,
  seatOf,
  type Change,
  type ChatRoom,
  type Message,
  type MessagePage,
  type Row,
} from '@sro/domain';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';
import { watchForeground } from '@/lib/platform/foreground';
import { useEngine, useHistory, useRows, useStore } from '@/lib/store';
import type { HistoryPage, PagedHistoryLoad } from '@/lib/store/use-history';
import { HISTORY_KEY } from '@/lib/sync/replica';
import { conversationOf, heldMessages } from './conversation';

export type Pager = Omit<PagedHistoryLoad, 'next'>;
/** Pages backwards, and forwards by `later` where it does not end at the latest message. */
export type MessageFeed = Pager & { messages: Message[]; later?: Pager };

const PAGE = 50;

function changesOf({ rows, reactions }: Omit<MessagePage, 'next'>): Change[] {
  const as = (table: Change['table']) => (row: Row) => ({ table, id: row.id, updatedAt: row.updatedAt, row });
  return [...rows.map(as('messages')), ...reactions.map(as('reactions'))];
}

function useFetchPage(roomId: string) {
  const { api } = useStore();
  return async (query: { before?: string | number; limit?: number }): Promise<HistoryPage> => {
    const page = await api.get<MessagePage>(`/chats/${roomId}/messages`, query);
    return { changes: changesOf(page), next: page.next };
  };
}

export function useConversation(roomId: string): MessageFeed {
  const fetchPage = useFetchPage(roomId);
  // A chat that is held whole has no history to ask for.
  const enabled = useRows(
    (rows) => (rows.get('chat_rooms', roomId)?.lastSeq ?? 0) > conversationOf(rows, roomId).length,
  );
  const [needed, setNeeded] = useState(enabled);
  if (enabled && !needed) setNeeded(true);
  const { next, ...load } = useHistory(['chat', roomId], (before) => fetchPage({ before }), {
    enabled: needed,
  });
  const pagedTo = next === undefined ? undefined : Number(next);
  const messages = useRows((rows) => conversationOf(rows, roomId, pagedTo));
  return { ...load, messages, hasMore: load.hasMore && enabled };
}

/** The stretch of a chat around one message, however far back that lies. */
export function useAround({ roomId, seq }: Message): MessageFeed & { later: Pager } {
  const fetchPage = useFetchPage(roomId);
  const key = ['around', useId(), seq];
  const earlier = useHistory([...key, 'earlier'], (before) => fetchPage({ before: before ?? seq + 1 }));
  // A chat numbers its messages without gaps, so a page that ends `PAGE` further on holds all between.
  const later = useHistory([...key, 'later'], async (from) => {
    const before = Number(from ?? seq + 1) + PAGE;
    return { ...(await fetchPage({ before, limit: PAGE })), next: String(before) };
  });
  const first = earlier.next === undefined ? seq - PAGE : Number(earlier.next);
  const end = Number(later.next ?? seq + 1 + PAGE);
  const lastSeq = useRows((rows) => rows.get('chat_rooms', roomId)?.lastSeq ?? 0);
  const messages = useRows((rows) =>
    heldMessages(rows, roomId)
      .filter((message) => message.seq >= first && message.seq < end)
      .reverse(),
  );
  return { ...earlier, messages, later: { ...later, hasMore: end <= lastSeq } };
}

/** Holds the chat's latest messages of people who are not blocked, so that its badge counts them. */
export function useLatestUnblocked({ id, lastSeq }: ChatRoom): void {
  const fetchPage = useFetchPage(id);
  useHistory(['latest', id, lastSeq], () => fetchPage({ limit: RECENT_MESSAGES }));
}

/** The message that a reply quotes, fetched if it is older than what the device holds. */
export function useQuoted(roomId: string, id: string): Message | undefined {
  const { api } = useStore();
  const message = useRows((rows) => rows.get('messages', id));
  const fetchOne = async () => ({
    changes: changesOf({ rows: [await api.get<Message>(`/chats/${roomId}/messages/${id}`)], reactions: [] }),
  });
  useHistory(['message', id], fetchOne, { enabled: !message });
  return message;
}

/** Matches, oldest first. With no connection, those among the messages on the device. */
export function useSearch(roomId: string, q: string): MessageFeed {
  const { api } = useStore();
  const engine = useEngine();
  const query = useInfiniteQuery({
    queryKey: [HISTORY_KEY, 'search', roomId, q],
    initialPageParam: null as string | null,
    gcTime: 0,
    async queryFn({ pageParam, signal }) {
      const page = await api.get<MessagePage>(`/chats/${roomId}/messages`, { q, before: pageParam });
      if (!signal.aborted) engine.holdHistory(changesOf(page));
      return page;
    },
    getNextPageParam: (page) => page.next,
  });
  const onDevice = useRows((rows) =>
    conversationOf(rows, roomId, 0).filter(({ body, file }) =>
      compact(body + (file?.name ?? '')).includes(compact(q)),
    ),
  );
  return {
    messages: query.data?.pages.flatMap((page) => page.rows).reverse() ?? (query.isError ? onDevice : []),
    status: query.isError ? 'error' : query.data ? 'ready' : 'loading',
    retry: () => void query.refetch(),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage(),
  };
}

/** Moves the read mark to the latest message of others, while the chat is really on screen. */
export function useReadMark(roomId: string, onScreen: boolean): void {
  const { me, attempt } = useStore();
  const [awake, setAwake] = useState(AppState.currentState !== 'background');
  useEffect(() => watchForeground(setAwake), []);
  const messageId = useRows((rows) => {
    const mark = seatOf(rows, roomId, me.id)?.lastReadSeq ?? Infinity;
    return heldMessages(rows, roomId).find(({ seq, senderId }) => seq > mark && senderId !== me.id)?.id;
  });
  useEffect(() => {
    if (messageId && onScreen && awake) void attempt(intent('chat_rooms', 'read', { id: roomId, messageId }));
  }, [attempt, roomId, messageId, onScreen, awake]);
}
