import type { BrowserContext } from '@playwright/test';

/** Collects console errors and uncaught exceptions. Any that a test did not allow fail it. */
export class Problems {
  private readonly seen: string[] = [];
  /** A write that meets another device's changes gets a 409, reads them and is sent again. */
  private readonly allowed = [/responded with a status of 409/];

  watch(context: BrowserContext) {
    context.on('weberror', (event) => this.seen.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    });
  }

  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  /** Chromium logs each request that finds no server. */
  allowNetworkErrors() {
    this.allow(/Failed to load resource: net::ERR_/);
  }

  /** Chromium logs each 4xx and 5xx answer too. */
  allowStatus(...statuses: number[]) {
    this.allow(new RegExp(`responded with a status of (${statuses.join('|')})`));
  }

  get unexpected() {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}
