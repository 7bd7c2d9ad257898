/** Forms and lists that are seldom open and do not tick. Memoising them would nearly double their size. */
const PLAIN_SCREENS = /(components[\\/](account|audit|settings)|app[\\/]settings)[\\/]/;
const isMemoised = (file) => !PLAIN_SCREENS.test(file);

module.exports = function (api) {
  const web = api.caller((caller) => caller?.platform === 'web');
  const options = { 'react-compiler': { sources: isMemoised }, web: { worklets: false, reanimated: false } };
  return {
    presets: [['babel-preset-expo', options]],
    // The preset adds this plugin itself for phones. A browser has no second runtime to send worklets to.
    plugins: web ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
  };
};
