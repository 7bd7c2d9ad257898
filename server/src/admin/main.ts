import { resolve } from 'node:path';
import { loadConfig } from '../config';
import { OperatorError, runCommand } from '../operator-error';
import { administer } from './administer';
import type { Command } from './commands';

const USAGE = `Usage:
  npm run backup [-- <folder to put it in>]
  npm run restore -- <backup folder>
  npm run reset-owner -- <username>`;

/** npm runs scripts in the project's root, and says where the command was typed. */
const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

function parse([name, argument, ...extra]: string[]): Command {
  if (extra.length > 0 || argument?.startsWith('--')) throw new OperatorError(USAGE);
  if (name === 'backup') return { name, into: argument && typedPath(argument) };
  if (name === 'restore' && argument) return { name, from: typedPath(argument) };
  if (name === 'reset-owner' && argument) return { name, username: argument };
  throw new OperatorError(USAGE);
}

runCommand(async () => {
  const command = parse(process.argv.slice(2));
  console.log(await administer(loadConfig(), command));
  process.exit(0);
});
