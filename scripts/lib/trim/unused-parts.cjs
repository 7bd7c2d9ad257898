const path = require('node:path');

// Metro bundles all that a package's index names. These parts, which the app never calls, are left out:
// each rule is the importing package, or a file in it, and what that imports.
const unused = [
  ['zod/', /locales\/index\.c?js$/], // the app words its own messages
];

const reanimated = 'react-native-reanimated/lib/module/';
const unusedOnWeb = [
  ['@react-navigation/bottom-tabs/', /\/BottomTabItem\.js$/], // the app draws its own tab bar
  ['@react-navigation/elements/', /\/(Badge|Button|Header(BackButton|Background|Button|Title)?)\.js$/], // and headers
  ['@shopify/flash-list/', /\/benchmark\/|\/(Masonry|Grid)LayoutManager$|\/AnimatedFlashList$/],
  ['@tanstack/query-core/build/modern/index', /\/(hydration|queriesObserver)\.js$/], // hydrate and useQueries
  ['expo-av/', /\/Audio\/Recording$/], // a browser records with MediaRecorder
  ['expo-image/', /\/thumbhash\/thumbhash$|^\.\/decode$/], // placeholders from a hash
  ['expo-router/', /\/(Sitemap|useSitemap|LinkWithPreview|HrefPreview|ErrorBoundary)$/],
  ['react-native-gesture-handler/', /\/web_hammer\/|\/(Swipeable|DrawerLayout)$/], // its deprecated parts
  ['react-native-gesture-handler/lib/module/web/Gestures', /\/(Pinch|Rotation|Fling|Hover)GestureHandler$/],
  [reanimated, /^semver\/|\/(screenTransition|SensorContainer|interpolateColor|PerformanceMonitor)$/],
  [reanimated, /\/layoutReanimation(\/animationsManager)?$/], // the entering, exiting and layout props
  [`${reanimated}layoutReanimation/web/`, /^\.\/(animationsManager|component(Utils|Style)|config)$/],
  [`${reanimated}Animated.js`, /\/(FlatList|ScrollView)$/],
  [`${reanimated}animation/index`, /\/(clamp|decay|spring|styleAnimation)$/],
  [`${reanimated}animation/util`, /\/matrixUtils$/], // animations of a matrix
  [`${reanimated}hook/index`, /\/use(Animated(Keyboard|Sensor|ScrollHandler)|FrameCallback|ScrollOffset)$/],
  ['react-native-svg/', /\/(xml|deprecated|fetchData|SvgTouchableMixin)$/], // drawings from XML, onPress on shapes
  ['react-native-web/dist/index', /\/(Button|CheckBox|PanResponder|Picker|ProgressBar|Switch|Touchable\w*)$/],
  ['react-native-web/', /\/VirtualizedSectionList$/],
];

/** Whether a bundle leaves out what the file `importer` imports as `name`. */
function isUnused(importer, name, { releasedWeb }) {
  const from = importer.replaceAll(path.sep, '/');
  const rules = releasedWeb ? [...unused, ...unusedOnWeb] : unused;
  return rules.some(([owner, part]) => part.test(name) && from.includes(`/node_modules/${owner}`));
}

module.exports = { isUnused };
