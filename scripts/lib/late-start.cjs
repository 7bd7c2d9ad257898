/**
 * Starts a web bundle's modules from a microtask. With a debugger attached, an error that is made under the
 * script's top level, even a caught one, has V8 parse the whole script again to find its line.
 */
function startingLate(serializer) {
  const getRunModuleStatement = (id) => `queueMicrotask(() => __r(${JSON.stringify(id)}));`;
  return Object.assign((entryPoint, preModules, graph, options) => {
    const isWeb = graph.transformOptions.platform === 'web' && !options.dev;
    return serializer(entryPoint, preModules, graph, isWeb ? { ...options, getRunModuleStatement } : options);
  }, serializer);
}

module.exports = { startingLate };
