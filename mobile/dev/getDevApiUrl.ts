const API_PORT = 3000;

/** The dev server runs on the computer that serves the bundle. An embedded bundle's URL has no host. */
export function getDevApiUrl(bundleUrl: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL ?? `http://${new URL(bundleUrl).hostname || 'localhost'}:${API_PORT}`
  );
}
