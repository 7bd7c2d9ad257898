import { ensureBrowser } from './lib/browser.mjs';
import { installPackages } from './lib/install.mjs';
import { runTool, script } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

await script(async () => {
  await installPackages();
  const env = { NODE_ENV: 'test', CHROMIUM_PATH: await ensureBrowser() };
  await buildWeb({ quick: false });

  // Arguments narrow the run to the test files whose paths contain them.
  const filters = process.argv.slice(2);
  const args = filters.length > 0 ? ['--passWithNoTests', ...filters] : [];
  await runTool('vitest/vitest.mjs', ['run', ...args], { env });
  await runTool('jest/bin/jest.js', args, { env });
});
