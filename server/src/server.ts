import type { AddressInfo } from 'node:net';
import { serveCommands } from './admin/relay';
import { scheduleDailyBackups } from './backup/daily';
import type { Config } from './config';
import { openDatabase } from './database';
import { createApp } from './http/app';
import { scheduleSweeps } from './media/sweep';
import { OperatorError } from './operator-error';
import { createServices, type Services } from './services';

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 3000;

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer({
  now = Date.now,
  ...config
}: Config & { now?: () => number }): Promise<RunningServer> {
  const database = await openDatabase(config);
  const services = await createServices(config, database, now);
  const app = await createApp(services);

  database.lock?.onVisitor((socket) => serveCommands(services, socket));
  const stopBackups = scheduleDailyBackups(services);
  const stopSweeps = scheduleSweeps(services);

  async function close(): Promise<void> {
    const cutOff = setTimeout(() => {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.server.closeAllConnections();
    }, GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await stopSweeps();
    await services.presence.close();
    await services.stores.close();
    await stopBackups();
    await database.close();
  }

  try {
    await app.listen({ port: config.port, host: config.host });
  } catch (error) {
    await close();
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    if (code !== 'EADDRINUSE') {
      throw new OperatorError(
        `Cannot listen on ${config.host}:${config.port} (${code}). Check HOST and PORT.`,
      );
    }
    throw new OperatorError(`Port ${config.port} is in use. Stop what is using it, or set PORT to another.`);
  }
  return { url: urlOf(app.server.address() as AddressInfo), services, close };
}
