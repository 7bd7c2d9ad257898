import type { FileFacts } from '@sro/domain';
import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Api } from '@/lib/api';
import { t } from '@/lib/i18n';
import { clearDownloads, download, releaseDownload } from '@/lib/platform/media-files';
import { saveFile, savePhoto } from '@/lib/platform/save-share';
import { useStore } from '@/lib/store';
import { DOWNLOAD_KEY } from '@/lib/sync/replica';
import { showToast } from '@/lib/toast';
import { explainRefusal } from './permissions';

export interface Stored {
  mediaKey: string;
  file: FileFacts;
}

function downloadOf(api: Api, { mediaKey, file }: Stored, size?: 'small') {
  return {
    queryKey: [DOWNLOAD_KEY, mediaKey, size],
    // The token goes in a header, so a player or an image is never given the server's address.
    queryFn: () => download(api.url(`/media/${mediaKey}`, { size }), api.headers(), file.name),
    staleTime: Infinity,
  };
}

/** The file's address on this device. */
export function useDownload(stored: Stored, size?: 'small'): UseQueryResult<string> {
  return useQuery(downloadOf(useStore().api, stored, size));
}

export interface MediaVerbs {
  /** Null, with the reason shown, if it cannot be fetched. */
  fetch(): Promise<string | null>;
  save(): Promise<void>;
}

export function useMedia(stored: Stored): MediaVerbs {
  const { api } = useStore();
  const client = useQueryClient();
  function failed(): null {
    showToast({ tone: 'error', text: t('chat.media.failed') });
    return null;
  }
  const fetch = () => client.fetchQuery(downloadOf(api, stored)).catch(failed);
  return {
    fetch,
    async save() {
      const uri = await fetch();
      if (!uri) return;
      const local = { ...stored.file, uri };
      if (!local.mimeType.startsWith('image/')) await saveFile(local).catch(failed);
      else if ((await savePhoto(local).catch(failed)) === false) await explainRefusal('library');
    },
  };
}

/** Frees a downloaded file when its query is dropped, and all of them when the store closes. */
export function tidyDownloads(client: QueryClient): () => void {
  const stop = client.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && query.queryKey[0] === DOWNLOAD_KEY && query.state.data) {
      releaseDownload(query.state.data as string);
    }
  });
  return () => {
    stop();
    clearDownloads();
  };
}
