import { intent, MAX_FILE_BYTES, refusal, type MediaKind } from '@sro/domain';
import { t } from '@/lib/i18n';
import { dropFile, keepFile } from '@/lib/platform/media-files';
import type { PickedFile } from '@/lib/platform/pick-file';
import { toastRefusal, useEngine } from '@/lib/store';
import { showToast } from '@/lib/toast';
import type { Attachment } from './uploader';

export type Attach = (file: PickedFile, kind: MediaKind) => Promise<boolean>;

/** Keeps the file on the device and queues its message. False, with the reason shown, if it cannot. */
export function useAttach(roomId: string, replyToId: string | undefined): Attach {
  const engine = useEngine();
  return async (file, kind) => {
    const { name, size } = file;
    if (size > MAX_FILE_BYTES) {
      showToast({ tone: 'error', text: t('chat.media.tooLarge', { name }) });
      return false;
    }
    const id = engine.newId();
    const attachment: Attachment = { id, roomId, kind, name, size };
    const result = await keepFile(id, file).then(
      () => engine.submit([intent('messages', 'send', { id, roomId, kind, replyToId })], { attachment }),
      () => ({ ok: false, refusal: refusal('storage_full') }) as const,
    );
    if (!toastRefusal(result).ok) await dropFile(id);
    return result.ok;
  };
}
