// Writes every screen, in both languages, to screenshots/.
// Usage: npm run screenshots -- [--small] [--large-text] [NAME_PATTERN]
import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { preview } from 'vite';
import { spawnInMemoryServer } from '../../server/dev/spawn-in-memory-server.js';
import { launchChromium } from '../launch-chromium.js';
import { AppDriver } from './app-driver.js';
import { buyingScenarios } from './buying-scenarios.js';
import { catalogScenarios } from './catalog-scenarios.js';
import { communityScenarios } from './community-scenarios.js';
import { captureConsolePages, listConsolePages } from './console-pages.js';
import { exportPreview, PREVIEW_DIRECTORY } from './export-preview.js';
import { createFixtures } from './fixtures.js';
import { galleryScenarios } from './gallery-scenarios.js';
import { orderScenarios } from './order-scenarios.js';
import { photoSearchScenarios } from './photo-search-scenarios.js';
import { screenScenarios } from './screen-scenarios.js';
import { stateScenarios } from './state-scenarios.js';
import { reviewScenarios } from './review-scenarios.js';
import { sellerScenarios } from './seller-scenarios.js';
import { trustScenarios } from './trust-scenarios.js';

const OUTPUT_DIRECTORY = 'screenshots';
// The port is fixed because the bundle, and Metro's cache of it, contains the API's URL.
const API_PORT = '3910';

const { values, positionals } = parseArgs({
  options: { small: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
  allowPositionals: true,
});
const viewport = values.small ? { width: 320, height: 568 } : { width: 390, height: 844 };
const fontScale = values['large-text'] ? 1.5 : 1;
const appDirectory = `${OUTPUT_DIRECTORY}/${viewport.width}${values['large-text'] ? '-large-text' : ''}`;
const namePattern = new RegExp(positionals[0] ?? '');
const scenarios = Object.entries({
  ...screenScenarios,
  ...galleryScenarios,
  ...photoSearchScenarios,
  ...communityScenarios,
  ...buyingScenarios,
  ...orderScenarios,
  ...catalogScenarios,
  ...trustScenarios,
  ...sellerScenarios,
  ...reviewScenarios,
  ...stateScenarios,
}).filter(([name]) => namePattern.test(name));

process.env.PORT = API_PORT;
const pendingServer = spawnInMemoryServer('server', ['--demo']);
if (scenarios.length > 0) {
  exportPreview(`http://127.0.0.1:${API_PORT}`);
}
const server = await pendingServer;
const previewServer = await preview({
  configFile: false,
  build: { outDir: PREVIEW_DIRECTORY },
  preview: { host: '127.0.0.1' },
});
const browser = await launchChromium();

const failures: string[] = [];
try {
  const fixtures = await createFixtures(server.url);
  const baseURL = previewServer.resolvedUrls?.local[0];
  for (const [name, runScenario] of scenarios) {
    const captures = (['en', 'ar'] as const).map(async (locale) => {
      const context = await browser.newContext({ baseURL, viewport, deviceScaleFactor: 2 });
      await context.addInitScript(
        (scale) => localStorage.setItem('preview:fontScale', String(scale)),
        fontScale,
      );
      const app = new AppDriver(await context.newPage(), locale, server.url);
      const outputPath = `${appDirectory}/${name}.${locale}`;
      failures.push(...(await app.captureScreen(outputPath, () => runScenario(app, fixtures))));
      await context.close();
    });
    await Promise.all(captures);
  }
  const consolePages = listConsolePages(namePattern);
  if (consolePages.length > 0) {
    execSync('npm run build --workspace wislet-console');
    failures.push(
      ...(await captureConsolePages(
        browser,
        { apiUrl: server.url, operatorToken: fixtures.operatorToken },
        consolePages,
        `${OUTPUT_DIRECTORY}/console`,
      )),
    );
  }
  console.log(`Wrote ${2 * scenarios.length + consolePages.length} screenshots to ${OUTPUT_DIRECTORY}/`);
} finally {
  await Promise.all([browser.close(), previewServer.close(), server.stopServer()]);
}
if (failures.length > 0) {
  console.error(`These failed, and are saved as *.failed.png:\n${failures.join('\n')}`);
  process.exitCode = 1;
}
