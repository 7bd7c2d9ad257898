import type { Disk } from './disk';
import type { TabChannel } from './ports';
import type { OpRecord } from './records';
import { serial } from './serial';

/** This account's ops in memory, kept in step with storage and with the other tabs. */
export interface Outbox {
  /** In queue order. */
  all(): readonly OpRecord[];
  get(clientId: string): OpRecord | undefined;
  /** Takes in the stored ops that it does not hold yet. */
  load(): Promise<void>;
  /** Stores the ops and only then holds them. If storage fails, it rejects and holds none. */
  add(records: OpRecord[]): Promise<void>;
  /** Takes effect at once; storage follows. */
  update(saved: OpRecord[], removed?: string[]): void;
  /** Whether storage has caught up with every update. */
  flush(): Promise<boolean>;
  close(): void;
}

/** `onChange` tells of what `load`, `add` and other tabs bring; the caller of `update` knows already. */
export function createOutbox(disk: Disk, channel: TabChannel, onChange: () => void): Outbox {
  const { namespace } = disk;
  const records = new Map<string, OpRecord>();
  const removedIds = new Set<string>();
  const unwritten = new Set<string>();
  const inTurn = serial();
  let ordered: OpRecord[] | null = null;

  function all(): OpRecord[] {
    return (ordered ??= [...records.values()].sort(
      (a, b) => a.seq - b.seq || (a.clientId < b.clientId ? -1 : 1),
    ));
  }

  function hold(saved: OpRecord[], removed: string[] = []): void {
    for (const record of saved) records.set(record.clientId, record);
    for (const clientId of removed) {
      records.delete(clientId);
      removedIds.add(clientId);
    }
    ordered = null;
  }

  function isNews({ clientId, step }: OpRecord): boolean {
    return !removedIds.has(clientId) && step >= (records.get(clientId)?.step ?? 0);
  }

  function update(saved: OpRecord[], removed: string[] = []): void {
    if (saved.length + removed.length === 0) return;
    hold(saved, removed);
    for (const clientId of [...saved.map((record) => record.clientId), ...removed]) unwritten.add(clientId);
    channel.post({ namespace, saved, removed });
    void flush();
  }

  function flush(): Promise<boolean> {
    return inTurn(async () => {
      const clientIds = [...unwritten];
      unwritten.clear();
      const saved = clientIds.flatMap((clientId) => records.get(clientId) ?? []);
      const removed = clientIds.filter((clientId) => !records.has(clientId));
      try {
        if (removed.length > 0) await disk.removeOps(removed);
        if (saved.length > 0) await disk.writeOps(saved);
        return true;
      } catch {
        for (const clientId of clientIds) unwritten.add(clientId);
        return false;
      }
    });
  }

  /** When dropping the cached rows was not enough, the older half of the accepted ops goes too. */
  async function writeNew(added: OpRecord[]): Promise<void> {
    try {
      await disk.writeOps(added);
    } catch (error) {
      const accepted = all().filter((record) => record.state === 'accepted');
      const oldest = accepted.slice(0, Math.ceil(accepted.length / 2)).map((record) => record.clientId);
      if (oldest.length === 0) throw error;
      await disk.removeOps(oldest);
      hold([], oldest);
      await writeNew(added);
    }
  }

  const close = channel.subscribe((message) => {
    if (message.namespace !== namespace) return;
    hold(message.saved.filter(isNews), message.removed);
    onChange();
  });

  return {
    all,
    get: (clientId) => records.get(clientId),
    update,
    flush,
    close,
    load: () =>
      inTurn(async () => {
        const stored = await disk.readOps((clientId) => records.has(clientId) || removedIds.has(clientId));
        if (stored.length === 0) return;
        hold(stored.filter(isNews));
        onChange();
      }),
    add: (added) =>
      inTurn(async () => {
        try {
          await writeNew(added);
        } catch (error) {
          // In a browser, the first ops of the group may have been written.
          await disk.removeOps(added.map((record) => record.clientId));
          throw error;
        }
        hold(added.filter(isNews));
        channel.post({ namespace, saved: added, removed: [] });
        onChange();
      }),
  };
}
