import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { exportBundle } from './expo.mjs';
import { lockFile } from './install.mjs';
import { withLock } from './lock.mjs';
import { at, filesUnder, root } from './paths.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const SOURCES = ['app', 'assets', 'components', 'domain/src', 'lib', 'public', 'scripts/lib'];
const SETTINGS = ['app.config.ts', 'babel.config.js', 'entry.ts', 'metro.config.js', 'tsconfig.json'];
const COMPRESSIBLE = /\.(css|html|ico|js|json|otf|svg|ttf)$/;
const STAMP = '.build';

function hashInputs() {
  const hash = createHash('sha256').update(process.env.SRO_API_URL ?? '');
  const files = [...SOURCES, ...SETTINGS].flatMap((name) => filesUnder(at(name))).concat(lockFile ?? []);
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name))) {
    hash.update(`\0${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** A full build serves for a quick one, never the other way round. */
function isFresh(inputs, quick) {
  const stamp = existsSync(at('dist', STAMP)) ? readFileSync(at('dist', STAMP), 'utf8') : '';
  return stamp === `full ${inputs}` || (quick && stamp === `quick ${inputs}`);
}

async function precompress(file) {
  const content = await readFile(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(content),
    promisify(zlib.gzip)(content, { level: 9 }),
  ]);
  await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzip)]);
}

/** Fonts that are there before the first screen spare it a second layout. The script still comes first. */
function preloadFonts(folder) {
  const links = filesUnder(folder)
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => path.relative(folder, file).replaceAll(path.sep, '/'))
    .map((file) => `<link rel="preload" as="font" crossorigin fetchpriority="low" href="/${file}">`);
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${links.join('')}</body>`));
}

/** Two renames, so that a running server never serves half a build and a failed one changes nothing. */
function swapIn(folder) {
  const previous = at('.cache/web-previous');
  rmSync(previous, { recursive: true, force: true });
  if (existsSync(at('dist'))) renameSync(at('dist'), previous);
  renameSync(folder, at('dist'));
  rmSync(previous, { recursive: true, force: true });
}

/** Brings dist/ up to date. `QUICK_BUILD=1` skips minifying and compression. */
export function buildWeb({ quick = process.env.QUICK_BUILD === '1' } = {}) {
  return withLock('web', async () => {
    const inputs = hashInputs();
    if (isFresh(inputs, quick)) return;
    console.log(`Building the web app${quick ? ' (quick)' : ''}…`);
    const folder = at('.cache/web-next');
    await exportBundle('web', folder, { flags: quick ? ['--no-minify'] : [] });
    rmSync(path.join(folder, 'metadata.json'), { force: true });
    preloadFonts(folder);
    await writeServiceWorker(folder);
    const compressible = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
    if (!quick) await Promise.all(compressible.map(precompress));
    writeFileSync(path.join(folder, STAMP), `${quick ? 'quick' : 'full'} ${inputs}`);
    swapIn(folder);
    console.log('The web app is in dist/.');
  });
}
