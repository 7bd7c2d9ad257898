import type { Message } from '@sro/domain';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState, Notice } from '@/components/ui';
import { useSearch } from '@/lib/chat/use-messages';
import { useTranslation } from '@/lib/i18n';
import { MessageList } from './message-list';

interface SearchResultsProps {
  roomId: string;
  query: string;
  onMenu(message: Message): void;
  onOpen(message: Message): void;
}

export function SearchResults({ roomId, query, onMenu, onOpen }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const feed = useSearch(roomId, query);
  if (feed.status === 'loading') return <LoadingState />;
  return (
    <>
      {feed.status === 'error' && <Notice icon="wifi-off" text={t('chat.search.offline')} />}
      {feed.messages.length === 0 ? (
        <EmptyState icon="search" title={t('chat.search.nothing')} />
      ) : (
        <MessageList key={query} feed={feed} onMenu={onMenu} onOpen={onOpen} />
      )}
    </>
  );
}
