declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module 'intl-pluralrules';

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    SENTRY_URL?: string;
    SENTRY_ORG?: string;
    SENTRY_PROJECT?: string;
  }
}
