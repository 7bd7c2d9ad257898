import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { at, root } from './paths.mjs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** A failure that has been explained already, or that its message explains without a stack. */
export class Failure extends Error {
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/** Runs a program to its end, passing stop signals on to it. Rejects unless it succeeds. */
export function run(command, args, { env, ...options } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(command, args, {
      cwd: root,
      stdio: 'inherit',
      env: { ...process.env, ...env },
      ...options,
    });
    let stoppedBy;
    const forward = (signal) => child.kill((stoppedBy = signal));
    for (const signal of STOP_SIGNALS) process.on(signal, forward);
    child.on('error', (error) => reject(new Failure(`Could not run ${command}: ${error.message}`)));
    child.on('close', (code, killedBy) => {
      for (const signal of STOP_SIGNALS) process.off(signal, forward);
      const signal = stoppedBy ?? killedBy;
      if (signal) reject(new Failure(`Stopped by ${signal}.`, 128 + constants.signals[signal]));
      else if (code === 0) resolve();
      else reject(new Failure(`Failed: ${[command, ...args].join(' ')}`, code));
    });
  });
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Runs an installed package's command, named by its file under node_modules. */
export const runTool = (file, args, options) => runNode([at('node_modules', file), ...args], options);

export const runNpm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

export function isAlive(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** npm passes signals on to a script that starts with `exec`, but cannot when it is killed outright. */
function stopWhenNpmEnds() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent && isAlive(parent)) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

/** The frame of every script: it ends with npm, and a known failure is one line and an exit code. */
export async function script(main) {
  if (process.env.npm_lifecycle_event) stopWhenNpmEnds();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(error.message);
    process.exit(error.exitCode);
  }
}
