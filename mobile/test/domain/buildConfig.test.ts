import { execSync } from 'node:child_process';
import path from 'node:path';
import createConfig from '../../app.config';
import { getDevApiUrl } from '../../dev/getDevApiUrl';

/** Runs the config plugins as a native build does, without writing a project. */
function readExpoConfig(projectDirectory: string) {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '../..', projectDirectory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    stdio: 'pipe',
  });
  return JSON.parse(json);
}

describe.each(['.', 'dev'])('the iOS project of %s', (projectDirectory) => {
  let ios;
  beforeAll(() => {
    ({ ios } = readExpoConfig(projectDirectory));
  });

  it('has the scene manifest that iOS 27 requires', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('permits the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });
});

describe('a release build', () => {
  function createReleaseConfig(environment: object) {
    const replacement = jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...environment });
    try {
      return createConfig({ config: {} });
    } finally {
      replacement.restore();
    }
  }

  it.each([undefined, '', 'shop.example.com'])('fails with the API URL %j', (apiUrl) => {
    expect(() => createReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('EXPO_PUBLIC_API_URL must be');
  });

  it("claims the server's share links on both platforms", () => {
    expect(createReleaseConfig({ EXPO_PUBLIC_API_URL: 'https://shop.example.com/' })).toMatchObject({
      ios: { associatedDomains: ['applinks:shop.example.com'] },
      android: {
        intentFilters: [{ autoVerify: true, data: [{ host: 'shop.example.com', pathPrefix: '/share/' }] }],
      },
    });
  });

  it.each([
    [undefined, []],
    ['wislet', ['@sentry/react-native/expo']],
  ])('with the Sentry project %s adds the plugins %j', (project, expectedNames) => {
    const { plugins } = createReleaseConfig({
      EXPO_PUBLIC_API_URL: 'https://shop.example.com',
      SENTRY_PROJECT: project,
    });

    expect(plugins.map(([name]) => name)).toEqual(expectedNames);
  });
});

it.each([
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///main.jsbundle', 'http://localhost:3000'],
])('points a development bundle from %s at %s', (bundleUrl, expectedUrl) => {
  expect(getDevApiUrl(bundleUrl)).toBe(expectedUrl);
});
