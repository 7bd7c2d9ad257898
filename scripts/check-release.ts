// Tries the product outside this checkout, once cloned from its git URL (the last commit) and once unpacked
// from `npm pack` (the working tree): `npm start`, then a room's running amount in a browser, then a clean stop.
import { runCommand } from '@sro/server/operator-error';
import { createClock } from '@sro/server/sample/clock';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { launchBrowser } from '../e2e/harness/browser';
import { createDevice } from '../e2e/harness/device';
import { signIn } from '../e2e/harness/sign-in';
import { createStore } from '../e2e/harness/store';
import { root } from './lib/paths.mjs';
import { run, runNpm } from './lib/run.mjs';

const COPIES: Record<string, (scratch: string, product: string) => Promise<unknown>> = {
  clone: (_scratch, product) => run('git', ['clone', '--quiet', pathToFileURL(root).href, product]),
  async pack(scratch, product) {
    await runNpm(['pack', '--silent', '--pack-destination', scratch]);
    const [archive] = readdirSync(scratch);
    mkdirSync(product);
    await run('tar', ['-xzf', join(scratch, archive!), '-C', product, '--strip-components=1']);
  },
};

/** A user's shell: nothing of this checkout on PATH, and none of this machine's settings for the product. */
function plainEnvironment(): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !/^(npm_|SRO_|TSX_|(DATA_DIR|DATABASE_URL|HOST|QUICK_BUILD|SETUP_CODE|WEB_DIR)$)/.test(name),
  );
  const PATH = process.env.PATH?.split(':').filter((folder) => !folder.includes('node_modules'));
  return { ...Object.fromEntries(inherited), PATH: PATH?.join(':'), NODE_ENV: 'production', PORT: '0' };
}

async function setUpLink(npm: ChildProcess): Promise<URL> {
  for await (const line of createInterface({ input: npm.stdout! })) {
    const link = /http:\S+create-store\S+/.exec(line);
    if (link) return new URL(link[0]);
  }
  throw new Error('npm start ended without printing the link for creating a store.');
}

async function runANight(link: URL): Promise<void> {
  const host = { url: link.origin, setupCode: link.searchParams.get('code')!, clock: createClock() };
  const store = await createStore(host);
  const browser = await launchBrowser();
  const { page, problems, close } = await createDevice(browser, host.url);
  try {
    await page.goto('/');
    await signIn(page, store.owner);
    await store.assign(await store.addStaff('Mina'), await store.startRoom(3, { minutesAgo: 61 }), {
      minutesAgo: 61,
    });
    await page.getByText('₩150,000').first().waitFor();
    if (problems.length > 0) throw new Error(problems.join('\n'));
  } finally {
    await close();
    await browser.close();
  }
}

async function check(name: string): Promise<void> {
  const makeCopy = COPIES[name];
  if (!makeCopy) throw new Error(`Name one of: ${Object.keys(COPIES).join(', ')}.`);
  const scratch = mkdtempSync(join(tmpdir(), `sro-${name}-`));
  const product = join(scratch, 'product');
  try {
    await makeCopy(scratch, product);
    console.log(`${name}: npm start in ${product}`);
    const npm = spawn('npm', ['start'], {
      cwd: product,
      env: plainEnvironment(),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    // `close` waits for every process that holds the output open, so an orphaned server would be noticed.
    const closed = once(npm, 'close');
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => npm.kill(signal));
    try {
      await runANight(await setUpLink(npm));
    } finally {
      npm.stdout.resume();
      npm.kill('SIGTERM');
      await closed;
    }
    console.log(`${name}: installed, built, showed a running amount on the board, and stopped.`);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

runCommand(async () => {
  const chosen = process.argv.slice(2);
  for (const name of chosen.length > 0 ? chosen : Object.keys(COPIES)) await check(name);
});
