import type { Page } from 'playwright-core';

/** The server handles the next write to urlPattern, and the page gets a network error or a proxy's proxyStatus. */
export async function loseNextResponse(page: Page, urlPattern: string, proxyStatus?: number) {
  let isLost = false;
  await page.route(urlPattern, async (route) => {
    if (isLost || route.request().method() === 'GET') {
      return route.fallback();
    }
    isLost = true;
    await route.fetch();
    return proxyStatus === undefined
      ? route.abort('connectionreset')
      : route.fulfill({ status: proxyStatus });
  });
}

/** Delays the requests to urlPattern until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string) {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}
