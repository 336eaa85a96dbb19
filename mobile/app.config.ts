import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Claims the server's /share/ links. A phone verifies the claim against the server's .well-known files, over HTTPS only. */
function addAppLinks(config: Partial<ExpoConfig>, apiUrl = ''): Partial<ExpoConfig> {
  if (!apiUrl.startsWith('https://')) {
    return config;
  }
  const host = new URL(apiUrl).hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/share/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Adds to app.json what depends on the environment, which Expo also reads from `.env`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { NODE_ENV, EXPO_PUBLIC_API_URL, SENTRY_URL, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  if (NODE_ENV === 'production' && !/^https?:\/\/\S+$/.test(EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be an HTTP(S) origin in a release build: set it in mobile/.env',
    );
  }

  const plugins = [...(config.plugins ?? [])];
  // The plugin uploads source maps, and fails a build that has no project to upload them to.
  if (SENTRY_PROJECT) {
    plugins.push([
      '@sentry/react-native/expo',
      { url: SENTRY_URL, organization: SENTRY_ORG, project: SENTRY_PROJECT },
    ]);
  }
  return { ...addAppLinks(config, EXPO_PUBLIC_API_URL), plugins };
}
