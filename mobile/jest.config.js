const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gluestack-ui',
  '@noble',
  'fractional-indexing',
  'make-plural',
  'earcut',
  'three',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/../dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '/dev/server/'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
};
