import { REFUSALS, type MediaKind } from '@sro/domain';
import { ApiError, noAnswer, type Api } from '@/lib/api';
import { observable } from '@/lib/observable';
import { dropFile, keptPart } from '@/lib/platform/media-files';
import type { Engine, OpRecord, Uploader } from '@/lib/sync';

/** An upload may take long, but not stand still for this long. */
const STALL_MS = 45_000;

/** What a queued message knows of its file, which is kept under the message's id. */
export type Attachment = { id: string; roomId: string; kind: MediaKind; name: string; size: number };

export const attachmentOf = (record: OpRecord): Attachment | undefined =>
  record.attachment as Attachment | undefined;

/** The upload under way. The lane sends one at a time. */
export const activeUpload = observable<{ id: string; percent: number; abort(): void } | null>(null);

function readAnswer({ status, responseText }: XMLHttpRequest): { mediaKey: string } {
  const { mediaKey, code, reason } = JSON.parse(responseText) as Partial<Record<string, string>>;
  if (status === 200 && mediaKey) return { mediaKey };
  throw code && reason ? new ApiError(status, code, reason) : noAnswer();
}

// Unlike fetch, XMLHttpRequest reports an upload's progress.
function post(api: Api, id: string, form: FormData): Promise<XMLHttpRequest> {
  const request = new XMLHttpRequest();
  const abort = (): void => request.abort();
  let stall: ReturnType<typeof setTimeout> | undefined;
  function advance(percent: number): void {
    clearTimeout(stall);
    stall = setTimeout(abort, STALL_MS);
    activeUpload.set({ id, percent, abort });
  }
  return new Promise((resolve) => {
    request.upload.onprogress = ({ loaded, total }) => advance(Math.floor((100 * loaded) / (total || 1)));
    request.onloadend = () => {
      clearTimeout(stall);
      activeUpload.set(null);
      resolve(request);
    };
    request.open('POST', api.url('/media'));
    for (const [name, value] of Object.entries(api.headers())) request.setRequestHeader(name, value);
    advance(0);
    request.send(form);
  });
}

export function createUploader(api: Api): Uploader {
  return async (record) => {
    const { id, kind, name } = attachmentOf(record) as Attachment;
    const file = await keptPart(id);
    if (!file) throw new ApiError(409, 'no_media', REFUSALS.no_media);
    const form = new FormData();
    form.append('kind', kind);
    form.append('name', name);
    form.append('file', file);
    return readAnswer(await post(api, id, form));
  };
}

/** Deletes a queued file once the server has accepted its message, or the message is discarded. */
export function tidyUploads(engine: Engine): () => void {
  const filesOf = (records: readonly OpRecord[]): string[] =>
    records.flatMap((it) => attachmentOf(it)?.id ?? []);
  let records = engine.records();
  let kept = filesOf(records);
  function tidy(): void {
    records = engine.records();
    const needed = filesOf(records.filter(({ state }) => state !== 'accepted'));
    for (const id of kept.filter((each) => !needed.includes(each))) {
      if (activeUpload.get()?.id === id) activeUpload.get()?.abort();
      void dropFile(id);
    }
    kept = needed;
  }
  tidy();
  return engine.subscribe(() => engine.records() !== records && tidy());
}
