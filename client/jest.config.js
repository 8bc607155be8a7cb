const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
  'uuid',
];

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource.join('|')})`],
});

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
