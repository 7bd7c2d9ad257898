/** The React Compiler marks code that it made with a symbol, which tree shaking cannot send between processes. */
const plainLocations = ({ types }) => ({
  post: ({ ast }) =>
    types.traverseFast(ast, (node) => {
      if (typeof node.loc === 'symbol') node.loc = null;
    }),
});

/** Forms and lists that are seldom open and do not tick. Memoising them would nearly double their size. */
const PLAIN_SCREENS = /(components[\\/](account|audit|settings)|app[\\/]settings)[\\/]/;
const isLibrary = (file = '') => file.slice(__dirname.length).includes('node_modules');
const isMemoised = (file) => !PLAIN_SCREENS.test(file);

module.exports = function (api) {
  const web = api.caller((caller) => caller?.platform === 'web');
  // In development the library checks that its own worklets were compiled.
  const skipped = api.caller((caller) => caller?.isDev) ? [] : isLibrary;
  const options = { 'react-compiler': { sources: isMemoised }, web: { worklets: false, reanimated: false } };
  // The preset adds this plugin itself for phones. A browser has no second runtime to send worklets to, and
  // needs it only to find what the app's own animated styles depend on.
  const worklets = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];
  return {
    presets: [['babel-preset-expo', options]],
    overrides: web ? [{ exclude: skipped, plugins: [worklets, plainLocations] }] : [],
  };
};
