// Usage: node scripts/launch.mjs [--web] <TypeScript entry point> [its arguments]
// Installs what is missing, with --web brings dist/ up to date, and then runs the entry point.
import { installPackages } from './lib/install.mjs';
import { script } from './lib/run.mjs';
import { runTypeScript } from './lib/typescript.mjs';
import { buildWeb } from './lib/web-build.mjs';

await script(async () => {
  const web = process.argv[2] === '--web';
  // Taken off argv, so that the entry point finds its own arguments in the usual place.
  const entry = process.argv.splice(2, web ? 2 : 1).at(-1);
  await installPackages();
  if (web) await buildWeb();
  await runTypeScript(entry);
});
