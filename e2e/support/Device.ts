import { expect, type BrowserContext, type Page } from '@playwright/test';
import { DEFAULT_NAME, type Backend } from './Backend';
import type { Problems } from './Problems';
import { offsetTo, shiftDate } from './shiftDate';

const SIGN_IN_BUTTON = /Login with Kakao|카카오 로그인/;

/** One browser profile with the app open, standing for one phone. */
export class Device {
  constructor(
    readonly context: BrowserContext,
    public page: Page,
    private readonly backend: Backend,
    private readonly problems: Problems,
  ) {}

  get signInButton() {
    return this.page.getByRole('button', { name: SIGN_IN_BUTTON });
  }

  /** Presses the sign-in button, and gives the popup with the local sign-in page. */
  async openSignInPopup() {
    if (!this.page.url().startsWith(this.backend.url)) await this.page.goto('/');
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.signInButton.click()]);
    return popup;
  }

  /** Signs in as a user does. */
  async signInWithPopup(name = DEFAULT_NAME) {
    const popup = await this.openSignInPopup();
    await popup.getByRole('textbox', { name: /Name|이름/ }).fill(name);
    await popup.getByRole('button', { name: /Continue|계속/ }).click({ noWaitAfter: true });
    await expect(this.signInButton).toBeHidden();
  }

  /** Opens the app signed in, without the popup, and waits for its first sync's answer. */
  async signIn({ name = DEFAULT_NAME, path = '/' } = {}) {
    const { session } = await this.backend.account(name);
    await this.page.goto('/health');
    await this.page.evaluate(
      (json) => localStorage.setItem('session', json),
      JSON.stringify(session),
    );
    await Promise.all([this.page.waitForResponse(/\/changes/), this.page.goto(path)]);
  }

  /** Airplane mode. It first waits for the app's files to be kept, so that a reload works. */
  async goOffline() {
    await this.waitUntilKept();
    this.problems.allowNetworkErrors();
    await this.context.setOffline(true);
  }

  async goOnline() {
    await this.context.setOffline(false);
  }

  /** Has the server answer these addresses with 503, until `page.unroute`. */
  async failRequests(pattern: string) {
    this.problems.allowStatus(503);
    await this.page.route(pattern, (route) =>
      route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Try later.' } }),
    );
  }

  /** Resolves once the app can open with no backend. */
  async waitUntilKept() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  /** The user comes back to the app. */
  async foreground() {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** As the toolbar button does. `page.goBack` would wait for a navigation that may be held. */
  async pressBrowserBack() {
    const session = await this.context.newCDPSession(this.page);
    const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
    await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  /** Kills the app and opens it again. Use `device.page` from here on. */
  async restart(path = '/') {
    const closing = this.page;
    this.page = await this.context.newPage();
    await closing.close();
    await this.page.goto(path);
    return this.page;
  }

  /** Brings the app forward on the morning of another day. */
  async wakeOn(date: string) {
    await this.setNow(`${date}T09:00:00+09:00`);
    await this.foreground();
  }

  /** Sets this device's clock, for later page loads too. The backend's stays as it is. */
  async setNow(now: string) {
    const offset = offsetTo(now);
    await this.context.addInitScript(shiftDate, offset);
    await this.page.evaluate(shiftDate, offset);
  }
}
