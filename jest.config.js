// Packages that are published as ES modules or untranspiled source.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...options } = preset;
  return {
    ...options,
    modulePathIgnorePatterns: ['<rootDir>/(\\.cache|bench|data[^/]*|dist)/'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
  };
}

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 120_000 };
