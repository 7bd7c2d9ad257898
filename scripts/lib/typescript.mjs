import { pathToFileURL } from 'node:url';
import { at } from './paths.mjs';

/** Runs a TypeScript entry point in this very process, so that signals reach it and it cannot be orphaned. */
export async function runTypeScript(file) {
  const { register } = await import('tsx/esm/api');
  register({ tsconfig: at('server/tsconfig.json') });
  await import(pathToFileURL(at(file)).href);
}
