// Prints the size of the web app's JavaScript, and fails if it has grown past the ceiling.
import { statSync } from 'node:fs';
import path from 'node:path';
import { installPackages } from './lib/install.mjs';
import { at, filesUnder } from './lib/paths.mjs';
import { Failure, script } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

const TARGET_KB = 800;
const CEILING_KB = 1050;

function sizesOf(files) {
  const kB = (ending) => Math.ceil(files.reduce((sum, file) => sum + statSync(file + ending).size, 0) / 1000);
  return { 'plain kB': kB(''), 'gzip kB': kB('.gz'), 'Brotli kB': kB('.br') };
}

await script(async () => {
  await installPackages();
  await buildWeb({ quick: false });
  const scripts = filesUnder(at('dist')).filter((file) => file.endsWith('.js'));
  const total = sizesOf(scripts);
  console.table({
    ...Object.fromEntries(scripts.map((file) => [path.basename(file), sizesOf([file])])),
    total,
  });
  console.log(`The target of ${TARGET_KB} kB gzip is ${total['gzip kB'] < TARGET_KB ? 'met' : 'missed'}.`);
  if (total['gzip kB'] >= CEILING_KB) throw new Failure(`That is over the ceiling of ${CEILING_KB} kB gzip.`);
});
