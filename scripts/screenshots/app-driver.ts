import { createInstance } from 'i18next';
import type { Page } from 'playwright-core';
import type { Locale, Session } from 'wislet-client/types';
import { ar } from '../../mobile/src/i18n/locales/ar.js';
import { en } from '../../mobile/src/i18n/locales/en.js';
import { capturePage } from './capture-page.js';

const ACTION_TIMEOUT_MS = 15_000;
const ANIMATION_DURATION_MS = 700;

/** Operates the browser preview by translation key, so that one scenario serves both languages. */
export class AppDriver {
  private readonly i18n = createInstance();

  constructor(
    readonly page: Page,
    readonly locale: Locale,
    readonly apiUrl: string,
  ) {
    void this.i18n.init({ lng: locale, resources: { ar: { translation: ar }, en: { translation: en } } });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  }

  async openPath(path: string, session?: Session): Promise<void> {
    const tokens = session && {
      userId: session.user.id,
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
    };
    const items = {
      'device:locale': this.locale,
      'device:hasSeenWelcome': 'true',
      tokens: JSON.stringify(tokens ?? null),
    };
    await this.page.addInitScript((storedItems) => Object.assign(localStorage, storedItems), items);
    await this.page.goto(path);
    await this.page.getByRole('button').first().waitFor();
  }

  /** A key without a translation is used as the label itself. */
  async pressButtons(...keys: string[]): Promise<void> {
    for (const key of keys) {
      const options = { name: this.i18n.t(key), exact: true };
      await this.page.getByRole('button', options).or(this.page.getByRole('radio', options)).last().click();
      await this.waitForAnimations();
    }
  }

  /** Checkout ignores a tap that follows its appearance too closely. */
  async pressPlaceOrder(): Promise<void> {
    const button = this.page.getByRole('button', { name: '$' });
    await button.waitFor();
    await this.waitForAnimations();
    await button.click();
  }

  async fillField(key: string, text: string | Record<Locale, string>): Promise<void> {
    const field = this.page.getByLabel(this.i18n.t(key), { exact: true }).last();
    await field.fill(typeof text === 'string' ? text : text[this.locale]);
  }

  async submitField(key: string, text: string | Record<Locale, string>): Promise<void> {
    await this.fillField(key, text);
    await this.page.keyboard.press('Enter');
    await this.waitForAnimations();
  }

  async pickOption(key: string, value: string): Promise<void> {
    await this.page.getByLabel(this.i18n.t(key), { exact: true }).selectOption(value);
  }

  async pickPhoto(buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons('photos.chooseFromGallery'),
    ]);
    await chooser.setFiles({ name: 'photo.webp', mimeType: 'image/webp', buffer });
  }

  async scrollToEnd(): Promise<void> {
    await this.waitForAnimations();
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, 5000);
  }

  async scrollToText(key: string): Promise<void> {
    await this.page
      .getByText(this.i18n.t(key))
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async waitForText(key: string): Promise<void> {
    await this.page.getByText(this.i18n.t(key)).last().waitFor();
  }

  async waitForLoading(): Promise<void> {
    await this.waitForAnimations();
    await this.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  }

  /** Runs enterState and saves a screenshot. Returns one message for each failure. */
  captureScreen(outputPath: string, enterState: () => Promise<unknown>): Promise<string[]> {
    return capturePage({
      page: this.page,
      outputPath,
      crashText: this.i18n.t('crash.message'),
      enterState: () => enterState().then(() => this.waitForAnimations()),
    });
  }

  private waitForAnimations(): Promise<void> {
    return this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }
}
