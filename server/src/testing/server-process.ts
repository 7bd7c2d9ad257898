import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Host } from './set-up-store';

export interface Program {
  pid: number;
  output(): string;
  /** The exit code, or null after a signal that the program did not handle. */
  ended: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export type ServerProcess = Program & Host;

const SERVER = resolve(import.meta.dirname, '../..');

/** Runs an entry point under server/src in a process of its own, with no settings but those given. */
export function runProgram(
  entry: string,
  args: string[],
  env: NodeJS.ProcessEnv,
  onOutput?: (all: string) => void,
): Program {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${entry}`, ...args], {
    cwd: SERVER,
    env: { PATH: process.env.PATH, TMPDIR: process.env.TMPDIR, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      onOutput?.(output);
    });
  }
  const killChild = (): void => void child.kill('SIGKILL');
  process.on('exit', killChild);
  const ended = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code as number | null;
  });
  return { pid: child.pid!, output: () => output, ended, stop: (signal) => (child.kill(signal), ended) };
}

/** The real server in its own process, once it has printed its link. Rejects with its output if it exits first. */
export function spawnServer(env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  return new Promise((resolve, reject) => {
    const program: Program = runProgram('main.ts', [], { PORT: '0', ...env }, (output) => {
      const [, url, code] = /(http\S+)\/create-store\?code=(\S+)\n/.exec(output) ?? [];
      if (url && code) resolve({ ...program, url, config: { setupCode: decodeURIComponent(code) } });
    });
    void program.ended.then((code) => reject(new Error(`Exit code ${code}: ${program.output()}`)));
  });
}
