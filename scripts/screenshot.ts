// Pictures of the sample store's screens. Example:
// npm run screenshot -- --as manager --device phone --device counter --out /tmp/shots /board /attendance
import { ROLES } from '@sro/domain';
import { runCommand } from '@sro/server/operator-error';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { startApp } from '../e2e/harness/app';

const flags = z.object({
  as: z.enum(ROLES).default('manager'),
  device: z.array(z.enum(['smallPhone', 'phone', 'counter', 'wideCounter'])).default(['phone', 'counter']),
  size: z.enum(['small', 'normal', 'large']).default('normal'),
  language: z.enum(['en', 'ko']).default('en'),
  days: z.coerce.number().int().min(0).default(0),
  out: z.string().default('.cache/screenshots'),
});

/** Long enough for a screen's entrance animation. */
const SETTLE_MS = 800;

runCommand(async () => {
  const options = Object.fromEntries(
    Object.keys(flags.shape).map((name) => [name, { type: 'string' as const, multiple: name === 'device' }]),
  );
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { as, device: sizes, out, ...sample } = flags.parse({ ...values });
  const app = await startApp();
  try {
    const { logins } = await app.createSampleStore(sample);
    for (const size of sizes) {
      const { page, problems } = await app.open(logins[as], { size, language: sample.language });
      for (const path of positionals.length > 0 ? positionals : ['/']) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await page.waitForTimeout(SETTLE_MS);
        const file = join(out, `${path.replace(/\W+/g, '') || 'home'}-${as}-${size}.png`);
        await page.screenshot({ path: file });
        console.log([file, ...problems.splice(0)].join('\n'));
      }
    }
  } finally {
    await app.close();
  }
});
