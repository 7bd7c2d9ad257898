import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { at } from './lib/paths.mjs';
import { runTool, script } from './lib/run.mjs';

const PROJECTS = ['domain', 'server', 'scripts', '.'];

/** Expo writes the route types only while its development server runs. */
function writeRouteTypes() {
  const require = createRequire(import.meta.url);
  const { EXPO_ROUTER_CTX_IGNORE } = require('expo-router/_ctx-shared');
  const requireContext = require('expo-router/build/testing-library/require-context-ponyfill').default;
  const { getTypedRoutesDeclarationFile } = require('expo-router/build/typed-routes/generate');
  const routes = requireContext(at('app'), true, EXPO_ROUTER_CTX_IGNORE);
  mkdirSync(at('.expo/types'), { recursive: true });
  writeFileSync(at('.expo/types/router.d.ts'), getTypedRoutesDeclarationFile(routes));
}

await script(async () => {
  writeRouteTypes();
  const chosen = process.argv.slice(2);
  for (const project of chosen.length > 0 ? chosen : PROJECTS) {
    await runTool('typescript/bin/tsc', ['--noEmit', '--project', project]);
  }
});
