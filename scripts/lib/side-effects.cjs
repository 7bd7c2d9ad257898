const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const picomatch = require('picomatch');

/** The nearest package.json above a file, as its folder and its `sideEffects` field. */
function packageOf(file) {
  const folder = path.dirname(file);
  const manifest = path.join(folder, 'package.json');
  if (existsSync(manifest)) return { folder, listed: JSON.parse(readFileSync(manifest, 'utf8')).sideEffects };
  return folder === file ? {} : packageOf(folder);
}

/** Whether a file's package lists it under `sideEffects`. A pattern without a slash fits in any folder. */
function hasListedSideEffects(file) {
  const { folder, listed } = packageOf(file);
  if (!Array.isArray(listed)) return false;
  const patterns = listed.map((pattern) =>
    pattern.includes('/') ? pattern.replace(/^\.\//, '') : `**/${pattern}`,
  );
  return picomatch(patterns)(path.relative(folder, file).replaceAll(path.sep, '/'));
}

/**
 * Expo's tree shaking matches `sideEffects` patterns against file names alone, so it drops every file that is
 * listed by its path, expo-modules-core's polyfill among them, and the page stays blank. This marks them first.
 */
function keepingSideEffects(serializer) {
  return Object.assign((entryPoint, preModules, graph, options) => {
    for (const module of graph.dependencies.values()) {
      if (path.isAbsolute(module.path) && hasListedSideEffects(module.path)) module.sideEffects = true;
    }
    return serializer(entryPoint, preModules, graph, options);
  }, serializer);
}

module.exports = { keepingSideEffects };
