import { installPackages } from './lib/install.mjs';
import { script } from './lib/run.mjs';
import { buildWeb } from './lib/web-build.mjs';

await script(async () => {
  await installPackages();
  await buildWeb();
});
