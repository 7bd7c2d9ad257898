// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { exportBundle } from './lib/expo.mjs';
import { installPackages } from './lib/install.mjs';
import { at } from './lib/paths.mjs';
import { script } from './lib/run.mjs';

// Hermes ships its compiler for x64 and for Macs only.
const flags = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];

await script(async () => {
  await installPackages();
  for (const platform of ['android', 'ios']) await exportBundle(platform, at('.cache', platform), { flags });
});
