/** The React Compiler marks code that it made with a symbol, which tree shaking cannot send between processes. */
const plainLocations = ({ types }) => ({
  post: ({ ast }) =>
    types.traverseFast(ast, (node) => {
      if (typeof node.loc === 'symbol') node.loc = null;
    }),
});

module.exports = function (api) {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // The preset adds this plugin itself for phones. A browser has no second runtime to send worklets' source to.
    plugins: web
      ? [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
          plainLocations,
        ]
      : [],
  };
};
