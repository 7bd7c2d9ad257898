// npm leaves package-lock.json out of a pack, so around `npm pack` it gets a twin under the name that is packed.
import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { at } from './lib/paths.mjs';

if (existsSync(at('package-lock.json'))) {
  if (process.argv[2] === 'add') copyFileSync(at('package-lock.json'), at('npm-shrinkwrap.json'));
  else rmSync(at('npm-shrinkwrap.json'), { force: true });
}
