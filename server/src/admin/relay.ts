import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { OperatorError } from '../operator-error';
import type { Services } from '../services';
import { runAdminCommand, type Command } from './commands';

type Reply = { output: string } | { failure: string };

/**
 * Only one process can open the embedded database, so while the server runs it carries out commands for
 * the others. They reach it through the folder's lock, a socket open only to the folder's owner.
 */
export function serveCommands(services: Services, socket: Socket): void {
  createInterface({ input: socket })
    .on('error', () => {})
    .once('line', async (line) => {
      let reply: Reply;
      try {
        reply = { output: await runAdminCommand(services, JSON.parse(line) as Command) };
      } catch (error) {
        reply = { failure: (error as Error).message };
      }
      socket.end(JSON.stringify(reply));
    });
}

export async function relayCommand(socket: Socket, command: Command): Promise<string> {
  socket.write(`${JSON.stringify(command)}\n`);
  const answer = await text(socket).catch(() => '');
  if (!answer)
    throw new OperatorError('The server did not answer, as it is starting or stopping. Try again.');
  const reply = JSON.parse(answer) as Reply;
  if ('failure' in reply) throw new OperatorError(reply.failure);
  return reply.output;
}
