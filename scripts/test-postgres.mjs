// Runs the server's tests on a real PostgreSQL.
import { installPackages } from './lib/install.mjs';
import { withCluster } from './lib/postgres.mjs';
import { runTool, script } from './lib/run.mjs';

await script(async () => {
  await installPackages();
  await withCluster(({ url }) =>
    runTool('vitest/vitest.mjs', ['run', '--project', 'server', ...process.argv.slice(2)], {
      env: { NODE_ENV: 'test', TEST_DATABASE_URL: url },
    }),
  );
});
