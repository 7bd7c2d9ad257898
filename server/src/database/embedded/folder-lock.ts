import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { OperatorError } from '../../operator-error';

const CLAIMS = 10;
const LONGEST_PAUSE_MS = 40;

export class FolderInUseError extends OperatorError {
  constructor(dataDir: string) {
    super(`Another server is already using ${dataDir}. Stop it first, or set DATA_DIR to another folder.`);
  }
}

export interface FolderLock {
  /** Takes the connections that other processes make with `connectToHolder`. */
  onVisitor(handle: (socket: Socket) => void): void;
  release(): Promise<void>;
}

/** Where a folder's claimants listen. */
interface Doors {
  /** A name for this process, and the names of those who have claimed the folder. */
  mine: string;
  list(): Promise<string[]>;
  address(name: string): string;
  remove(name: string): Promise<void>;
}

async function withDoors<T>(dataDir: string, work: (doors: Doors) => Promise<T>): Promise<T> {
  const folder = join(dataDir, 'lock');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const path = await realpath(folder);
  if (process.platform === 'win32') {
    // Windows has no socket files, and lets only one process listen on a pipe's name.
    const mine = `\\\\.\\pipe\\sro-${createHash('sha256').update(path).digest('hex')}`;
    return work({ mine, list: async () => [mine], address: (name) => name, remove: async () => {} });
  }
  // A socket's path holds about 100 bytes, so the folder is reached through a short link.
  const mine = randomBytes(6).toString('hex');
  const link = join(tmpdir(), `sro-${mine}`);
  await symlink(path, link);
  return work({
    mine,
    list: () => readdir(path),
    address: (name) => join(link, name),
    remove: (name) => rm(join(path, name), { force: true }),
  }).finally(() => rm(link));
}

/** A connection to whoever listens behind one of these names. */
async function knock(doors: Doors, names: string[]): Promise<Socket | undefined> {
  for (const name of names) {
    const socket = connect(doors.address(name));
    try {
      await once(socket, 'connect');
      return socket.on('error', () => {});
    } catch (error) {
      if (!/^(ECONNREFUSED|ECONNRESET|ENOENT)$/.test((error as NodeJS.ErrnoException).code ?? ''))
        throw error;
    }
  }
}

/**
 * Claims a folder by listening on a socket in it, which the system closes however the process ends.
 * A claimant listens first and looks for rivals second, so two that start together cannot both win.
 */
function claim(dataDir: string): Promise<FolderLock> {
  return withDoors(dataDir, async (doors) => {
    let visit = (socket: Socket): void => void socket.destroy();
    const server: Server = createServer((socket) => visit(socket.on('error', () => {}))).unref();
    await once(server.listen(doors.address(doors.mine)), 'listening').catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE' ? new FolderInUseError(dataDir) : error;
      },
    );
    const release = (): Promise<void> => (server.close(), doors.remove(doors.mine));

    const others = (await doors.list()).filter((name) => name !== doors.mine);
    const rival = await knock(doors, others);
    if (rival) {
      rival.destroy();
      await release();
      throw new FolderInUseError(dataDir);
    }
    await Promise.all(others.map(doors.remove));
    return { onVisitor: (handle) => void (visit = handle), release };
  });
}

/** Claimants that start together may all give way, so each tries again after a pause of its own. */
export async function lockFolder(dataDir: string): Promise<FolderLock> {
  for (let claims = 1; ; claims++) {
    try {
      return await claim(dataDir);
    } catch (error) {
      if (!(error instanceof FolderInUseError) || claims === CLAIMS) throw error;
      await setTimeout(randomInt(LONGEST_PAUSE_MS));
    }
  }
}

export function connectToHolder(dataDir: string): Promise<Socket | undefined> {
  return withDoors(dataDir, async (doors) => knock(doors, await doors.list()));
}
