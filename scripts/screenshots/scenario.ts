import type { Request } from 'playwright-core';
import type { AppDriver } from './app-driver.js';
import type { Fixtures } from './fixtures.js';

export type Scenario = (app: AppDriver, fixtures: Fixtures) => Promise<unknown>;

/** path may name a fixture, as in `/orders/:placedOrderId`. */
function resolvePath(path: string, fixtures: Fixtures): string {
  return path.replace(/:(\w+Id)/, (_match, name: Extract<keyof Fixtures, `${string}Id`>) => fixtures[name]);
}

/** Opens path as the given user, then presses each button in turn. */
export function openScreen(
  user: 'guest' | 'shopper' | 'newShopper',
  path: string,
  ...buttonKeys: string[]
): Scenario {
  return async (app, fixtures) => {
    const session = user === 'newShopper' ? await fixtures.registerShopper() : fixtures.shopper;
    await app.openPath(resolvePath(path, fixtures), user === 'guest' ? undefined : session);
    await app.pressButtons(...buttonKeys);
  };
}

export function chainSteps(...steps: Scenario[]): Scenario {
  return async (app, fixtures) => {
    for (const runStep of steps) {
      await runStep(app, fixtures);
    }
  };
}

/** Runs scenario, and prints how many bytes it downloaded from the API, images and headers included. */
export function printTraffic(label: string, scenario: Scenario): Scenario {
  return async (app, fixtures) => {
    const requests: Request[] = [];
    app.page.on('requestfinished', (request) => requests.push(request));
    await scenario(app, fixtures);
    await app.waitForLoading();
    // A phone loads every mounted image, but the browser never starts a lazy one that is far from the viewport.
    await app.page.evaluate(() => Array.from(document.images).forEach((image) => (image.loading = 'eager')));
    await app.page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
    const sizes = await Promise.all(
      requests.filter((request) => request.url().startsWith(app.apiUrl)).map((request) => request.sizes()),
    );
    const byteCount = sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
    console.log(`${label} (${app.locale}): ${byteCount} bytes in ${sizes.length} requests`);
  };
}
