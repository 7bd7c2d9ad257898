import { existsSync, readFileSync } from 'node:fs';
import { withLock } from './lock.mjs';
import { at } from './paths.mjs';
import { runNpm } from './run.mjs';

/** npm never packs package-lock.json, so a packed release carries it as npm-shrinkwrap.json. */
export const lockFile = ['package-lock.json', 'npm-shrinkwrap.json'].map((name) => at(name)).find(existsSync);

const packagesIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** Compares the lockfile with the record that npm writes at the end of a complete install. */
function isInstalled() {
  const record = at('node_modules/.package-lock.json');
  if (!lockFile || !existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(lockFile))
    .filter(([place, wanted]) => place.includes('node_modules/') && (installed[place] || !wanted.optional))
    .every(([place, wanted]) => installed[place] && installed[place].version === wanted.version);
}

/** Installs the locked packages unless they are in place. The web build needs the development ones too. */
export function installPackages() {
  return withLock('install', async () => {
    if (isInstalled()) return;
    console.log('Installing packages…');
    const flags = ['--include=dev', '--include=optional', '--no-audit', '--no-fund', '--loglevel=error'];
    await runNpm([lockFile ? 'ci' : 'install', ...flags]);
  });
}
