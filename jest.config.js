const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@sayem314',
  'lucide-react-native',
];

const shared = { modulePathIgnorePatterns: ['<rootDir>/build'] };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/{src,tools,bench,test/storage}/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/screens/setup.ts',
      ],
      fakeTimers: { enableGlobally: true },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
      ],
    },
    {
      ...shared,
      displayName: 'phone',
      testMatch: ['<rootDir>/test/phone/**/*.test.ts'],
    },
  ],
};
