import { expect, type Locator, type Page } from '@playwright/test';

import { DEFAULT_DAY } from '../../support/editBuilders';
import { SERVER_PORT } from './ports';

/** Drives the app in the preview as a user would. All locators are scoped to the phone's screen. */
export class AppDriver {
  readonly screen: Locator;
  readonly controls: Locator;
  readonly pageErrors: Error[] = [];

  constructor(readonly page: Page) {
    this.screen = page.locator('#phone');
    this.controls = page.locator('#controls');
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  /** Starts a fresh installation. Onboarding is skipped unless `deviceSettings` says otherwise. */
  async launch({ now = `${DEFAULT_DAY}T10:00:00Z`, deviceSettings = {}, edits = [] } = {}) {
    const storageItems = {
      deviceSettings: { hasCompletedOnboarding: true, ...deviceSettings },
      'preview.clockOffsetMs': Date.parse(now) - Date.now(),
    };
    await this.page.addInitScript(items => {
      for (const [key, value] of Object.entries(items)) localStorage[key] ??= JSON.stringify(value);
    }, storageItems);
    await this.relaunch();
    await this.seedRecords(edits);
  }

  async relaunch() {
    await this.page.goto(`/?serverPort=${SERVER_PORT}`);
    await expect(this.screen).toBeVisible();
  }

  async seedRecords(edits) {
    await this.page.evaluate(async json => {
      await window.preview.seedRecords(JSON.parse(json));
    }, JSON.stringify(edits));
  }

  async setNow(isoTime: string) {
    await this.page.evaluate(now => window.preview.services.clock.setNow(now), Date.parse(isoTime));
  }

  /** Makes every database write fail until the next launch. */
  async failWrites() {
    await this.page.evaluate(() => {
      window.preview.services.database.batch = () => Promise.reject(new Error('SQLITE_FULL'));
    });
  }

  getByRole(role, name?: string | RegExp) {
    return this.screen.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getByRole('button', name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.getByRole('radio', name).click();
  }

  async fillField(name: string, text: string) {
    await this.getByRole('textbox', name).fill(text);
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  /** Presses the button that opens the camera or gallery and answers with `image`. */
  async pickPhoto(buttonName: string | RegExp, image: Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (
      await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: image });
  }
}
