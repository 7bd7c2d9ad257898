import { directChatId, intent } from '@sro/domain';
import { router } from 'expo-router';
import { toastRefusal, useEngine, useStore } from '@/lib/store';
import type { Engine } from '@/lib/sync';

/** After this the chat opens without the server's word, as it does offline. */
const PATIENCE_MS = 4000;

export function openChat(id: string): void {
  router.navigate({ pathname: '/chat/[id]', params: { id } });
}

function answered(engine: Engine, roomId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, PATIENCE_MS);
    const stop = engine.subscribe(check);
    function finish(): void {
      clearTimeout(timer);
      stop();
      resolve();
    }
    function check(): void {
      if (!engine.status().online || !engine.isPending('chat_rooms', roomId)) finish();
    }
    check();
  });
}

/** Opens a direct chat with one person, or a new group with several. False if that is refused. */
export function useStartChat(): (memberIds: string[]) => Promise<boolean> {
  const { me, rows, newId, act } = useStore();
  const engine = useEngine();
  return async (memberIds) => {
    const only = memberIds.length === 1 ? memberIds[0] : undefined;
    const id = only ? directChatId(rows(), me.id, only) : newId();
    const kind = only ? 'direct' : 'group';
    if (!(await act(intent('chat_rooms', 'create', { id, kind, memberIds }))).ok) return false;
    // Only the server knows who has blocked this member.
    await answered(engine, id);
    const record = engine
      .records()
      .filter(({ payload }) => payload.id === id && payload.action === 'create')
      .at(-1);
    if (record?.refusal) {
      toastRefusal({ ok: false, refusal: record.refusal });
      await engine.discard([record.clientId]);
      return false;
    }
    openChat(id);
    return true;
  };
}
