const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'lucide',
  '@noble',
  'async-mutex',
  'd3-',
  'internmap',
];

const projectFor = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/screens/start-server.mjs',
};
