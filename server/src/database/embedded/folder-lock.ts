import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../../operator-error';

export class FolderInUseError extends OperatorError {
  constructor(dataDir: string) {
    super(`Another server is already using ${dataDir}. Stop it first, or set DATA_DIR to another folder.`);
  }
}

export interface FolderLock {
  release(): Promise<void>;
}

async function listenAt(address: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).listen(address);
  await once(server, 'listening');
  return server.unref();
}

function isHeld(address: string): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(address, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', ({ code }: NodeJS.ErrnoException) =>
      resolve(code !== 'ECONNREFUSED' && code !== 'ENOENT'),
    );
  });
}

/** Windows lets one process own a pipe's name. */
async function lockByPipe(dataDir: string): Promise<FolderLock> {
  const name = createHash('sha256')
    .update(await realpath(dataDir))
    .digest('hex');
  const server = await listenAt(`\\\\.\\pipe\\sro-${name}`).catch(() => {
    throw new FolderInUseError(dataDir);
  });
  return { release: async () => void server.close() };
}

/** Each claimant listens first and looks for rivals second, so two that start together cannot both win. */
async function lockBySocket(dataDir: string): Promise<FolderLock> {
  const folder = join(dataDir, 'lock');
  const mine = randomBytes(6).toString('hex');
  // A socket's path holds about 100 bytes, so the folder is reached through a short link.
  const link = join(tmpdir(), `sro-${mine}`);
  await mkdir(folder, { recursive: true });
  await symlink(await realpath(folder), link);
  try {
    const server = await listenAt(join(link, mine));
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(folder, mine), { force: true });
    };
    const others = (await readdir(folder)).filter((name) => name !== mine);
    if ((await Promise.all(others.map((name) => isHeld(join(link, name))))).includes(true)) {
      await release();
      throw new FolderInUseError(dataDir);
    }
    await Promise.all(others.map((name) => rm(join(folder, name), { force: true })));
    return { release };
  } finally {
    await rm(link);
  }
}

/** Claims a folder by listening on a socket, which the system closes however the process ends. */
export const lockFolder: (dataDir: string) => Promise<FolderLock> =
  process.platform === 'win32' ? lockByPipe : lockBySocket;
