// Prints the size of the web app's JavaScript, and fails if it is over budget.
import { statSync } from 'node:fs';
import path from 'node:path';
import { installPackages } from './lib/install.mjs';
import { at, filesUnder } from './lib/paths.mjs';
import { Failure, script } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

const BUDGET_KB = 800;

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
  if (total['gzip kB'] >= BUDGET_KB) throw new Failure(`That is over the budget of ${BUDGET_KB} kB gzip.`);
});
