import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

function createProject(platform, testDirectories) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/*.test.{ts,tsx}`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|react-error-boundary))',
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

export default {
  globalSetup: './test/support/startServer.ts',
  globalTeardown: './test/support/stopServer.ts',
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['app', 'services', 'domain']),
    createProject('android', ['app', 'services']),
  ],
};
