import type { EventEmitter } from 'node:events';
import { passLocalPage, send } from '@chagok/backend/testing';
import { DEFAULT_NAME } from '../../../../../e2e/support/Backend';

/** The in-app browser, and the user in it. It goes through the backend's real sign-in pages. */
export class SignInBrowser {
  /** `cancel` presses the page's own Cancel, and `close` closes the browser. */
  action: 'signIn' | 'cancel' | 'close' = 'signIn';
  name = DEFAULT_NAME;
  /** How many times the user has been to the pages and back. */
  visits = 0;

  nativeModule(isIos: boolean, system: EventEmitter) {
    if (isIos) {
      return {
        openAuthSessionAsync: async (url: string) => {
          const returned = await this.visit(url);
          return returned ? { type: 'success', url: returned } : { type: 'cancel' };
        },
      };
    }
    return {
      // Android leaves the app, and comes back through an ordinary deep link that the router sees too.
      openBrowserAsync: async (url: string) => {
        system.emit('appState', 'background');
        void this.visit(url).then((returned) => {
          if (returned) system.emit('url', { url: returned });
          setTimeout(() => system.emit('appState', 'active'));
        });
        return { type: 'opened' };
      },
    };
  }

  private visit(url: string) {
    return this.returnAddress(url).finally(() => this.visits++);
  }

  private async returnAddress(url: string) {
    if (this.action === 'close') return undefined;
    if (this.action === 'signIn') return passLocalPage(url, url, this.name);
    const redirectOf = async (from: string) => (await send(url, from)).headers.get('location')!;
    const asked = new URL(await redirectOf(url), url).searchParams;
    return redirectOf(
      `${asked.get('redirect_uri')}?error=access_denied&state=${asked.get('state')}`,
    );
  }
}
