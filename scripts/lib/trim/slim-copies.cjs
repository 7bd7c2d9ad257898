const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');
const { zonesInUse } = require('./zones.cjs');

const APP_CODE = ['app', 'components', 'domain/src', 'lib'];
const NEEDED_BY_RESOLVERS = ['appendErrors', 'get', 'set'];

function appSource(root) {
  return APP_CODE.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|^testing[\\/]/.test(file))
      .map((file) => readFileSync(path.join(root, folder, file), 'utf8')),
  ).join('\n');
}

/** One module with all that `contents` needs, and no more. */
function shaken(root, contents) {
  const stdin = { contents, resolveDir: root };
  return buildSync({ stdin, bundle: true, format: 'esm', external: ['react'], write: false }).outputFiles[0]
    .text;
}

/**
 * Writes copies of libraries that hold only what the app's source names, and returns each one's path by the
 * name under which it is imported. Metro cannot tell what is reached through a namespace such as `z`.
 */
function writeSlimCopies(root) {
  const source = appSource(root);
  const named = (library, before) =>
    Object.keys(library).filter((name) => new RegExp(`${before}${name}\\b`).test(source));
  function importsOf(name, more = []) {
    const names = named(require(name), `import \\{(?=[^}]*\\} from '${name}')[^}]*\\b`);
    return `export { ${[...new Set([...names, ...more])]} } from '${name}';`;
  }
  // `z.core` is all of zod again, and the app takes only types from it.
  const zod = named(require('zod').z, '\\bz\\s*\\.').filter((name) => name !== 'core' && name !== 'z');
  const members = zod.map((name) => `${name}: all.${name}`);
  const copies = {
    zod: shaken(root, `import * as all from 'zod'; export const z = { ${members} };`),
    'es-hangul': shaken(root, importsOf('es-hangul')),
    'react-hook-form': shaken(root, importsOf('react-hook-form', NEEDED_BY_RESOLVERS)),
    './data/packed/latest.json': `module.exports = ${JSON.stringify(zonesInUse())};`,
    // expo-router wraps the app in this for its <Head>, which no screen uses.
    '../../vendor/react-helmet-async/lib': 'exports.HelmetProvider = ({ children }) => children;',
  };
  const folder = path.join(root, 'node_modules', '.cache', 'slim');
  mkdirSync(folder, { recursive: true });
  return new Map(
    Object.entries(copies).map(([name, code]) => {
      const file = path.join(folder, `${name.replace(/\W+/g, '_')}.js`);
      if (!existsSync(file) || readFileSync(file, 'utf8') !== code) writeFileSync(file, code);
      return [name, file];
    }),
  );
}

module.exports = { writeSlimCopies };
