const createProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The compiled build lacks the worklet directives that Reanimated requires.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$':
      'react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // The first test of a run transforms React Native with a cold cache.
  testTimeout: 60_000,
  projects: [
    createProject('ios', [
      '<rootDir>/{src,test,dev,plugins}/**/*.test.ts?(x)',
      '!**/*.android.test.ts?(x)',
    ]),
    createProject('android', [
      '<rootDir>/test/acceptance/**/*.test.ts?(x)',
      '<rootDir>/src/**/*.android.test.ts?(x)',
      '!**/*.ios.test.ts?(x)',
    ]),
  ],
};
