import type { Change, Row, TableName } from '@sro/domain';
import type { Identity, KeyValueStore } from './ports';
import { FORMAT, readJson, readRecord, type OpRecord } from './records';

const CACHE_PREFIX = 'sro:rows:';

export interface Snapshot {
  updatedAt: string;
  scope: string;
  changes: Change[];
}

/** Rows as lists of values under their field names, which halves their size. */
interface StoredCache extends Omit<Snapshot, 'changes'> {
  v: number;
  groups: { table: TableName; fields: string[]; rows: unknown[][] }[];
}

function pack({ changes, ...cursor }: Snapshot): StoredCache {
  const groups = new Map<string, StoredCache['groups'][number]>();
  for (const { table, row } of changes) {
    if (!row) continue;
    const fields = Object.keys(row);
    const shape = table + fields.join();
    const group = groups.get(shape) ?? { table, fields, rows: [] };
    groups.set(shape, group);
    group.rows.push(Object.values(row));
  }
  return { v: FORMAT, ...cursor, groups: [...groups.values()] };
}

function unpack({ updatedAt, scope, groups }: StoredCache): Snapshot {
  const changes = groups.flatMap(({ table, fields, rows }) =>
    rows.map((values) => {
      const row = Object.fromEntries(fields.map((field, index) => [field, values[index]])) as Row;
      return { table, id: row.id, updatedAt: row.updatedAt, row };
    }),
  );
  return { updatedAt, scope, changes };
}

/** Removes every account's cached rows. Ops are never touched. */
export async function removeCaches(storage: KeyValueStore): Promise<void> {
  await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX)));
}

/** Runs a write that matters more than cached rows, which go if storage is full. */
export async function withRoom(storage: KeyValueStore, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch {
    await removeCaches(storage);
    await write();
  }
}

/** What one account keeps on this device for one store. */
export interface Disk {
  namespace: string;
  readOps(skip: (clientId: string) => boolean): Promise<OpRecord[]>;
  writeOps(records: OpRecord[]): Promise<void>;
  removeOps(clientIds: string[]): Promise<void>;
  readCache(): Promise<Snapshot | null>;
  writeCache(snapshot: Snapshot): Promise<void>;
  removeCache(): Promise<void>;
  readOffset(): Promise<number>;
  writeOffset(offset: number): Promise<void>;
}

export function createDisk(storage: KeyValueStore, { serverUrl, userId, storeId }: Identity): Disk {
  const namespace = `${serverUrl}|${userId}|${storeId}`;
  const opPrefix = `sro:op:${namespace}|`;
  const cacheKey = CACHE_PREFIX + namespace;
  const offsetKey = `sro:clock:${serverUrl}`;
  const removeCache = (): Promise<void> => storage.multiRemove([cacheKey]);

  return {
    namespace,
    async readOps(skip) {
      const keys = (await storage.getAllKeys()).filter(
        (key) => key.startsWith(opPrefix) && !skip(key.slice(opPrefix.length)),
      );
      if (keys.length === 0) return [];
      return (await storage.multiGet(keys)).flatMap(([, text]) => readRecord(text) ?? []);
    },
    writeOps: (records) =>
      withRoom(storage, () =>
        storage.multiSet(records.map((record) => [opPrefix + record.clientId, JSON.stringify(record)])),
      ),
    removeOps: (clientIds) => storage.multiRemove(clientIds.map((clientId) => opPrefix + clientId)),
    async readCache() {
      // Android refuses to read a value of over 2 MB.
      const stored = readJson(await storage.getItem(cacheKey).catch(() => null)) as StoredCache | null;
      return stored?.v === FORMAT ? unpack(stored) : null;
    },
    // An older copy may hold rows that the member may no longer read, so it never outlives a failed write.
    writeCache: (snapshot) => storage.setItem(cacheKey, JSON.stringify(pack(snapshot))).catch(removeCache),
    removeCache,
    readOffset: async () => Number(await storage.getItem(offsetKey)) || 0,
    writeOffset: (offset) => withRoom(storage, () => storage.setItem(offsetKey, String(offset))),
  };
}
