import { test as base, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import type { Account, PlanSeed } from './Account';
import { Backend, fromSources } from './Backend';
import { Device } from './Device';
import { Planner } from './Planner';
import { Problems } from './Problems';
import { DEFAULT_NOW, offsetTo, shiftDate } from './shiftDate';

const LOCALES = { en: 'en-US', ko: 'ko-KR' };

interface Options {
  language: keyof typeof LOCALES;
  /** The time at which the test begins, in the browser and the backend alike. */
  now: string;
  /** The in-memory stand-in, whose clock can be moved, in place of the backend on SQLite. */
  standIn: boolean;
}

interface Fixtures {
  clockOffset: number;
  backend: Backend;
  /** The API, as the user that `device.signIn()` signs in. */
  account: Account;
  problems: Problems;
  device: Device;
  app: Planner;
  /** Seeds a plan, and signs in on one of its screens. */
  openPlan: (seed?: PlanSeed, screen?: string) => ReturnType<Account['seedPlan']>;
  /** Another profile, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Device>;
}

export const test = base.extend<Options & Fixtures>({
  language: ['en', { option: true }],
  now: [DEFAULT_NOW, { option: true }],
  standIn: [false, { option: true }],

  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  timezoneId: 'Asia/Seoul',
  locale: ({ language }, use) => use(LOCALES[language]),
  baseURL: ({ backend }, use) => use(backend.url),
  launchOptions: [
    ({}, use) =>
      use({
        executablePath: process.env.CHROME_PATH,
        // Nothing but loopback resolves, so neither the app nor Chromium can reach the internet.
        args: [
          '--disable-background-networking',
          '--disable-quic',
          '--no-proxy-server',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        ],
      }),
    { scope: 'worker' },
  ],

  clockOffset: ({ now }, use) => use(offsetTo(now)),

  backend: async ({ standIn, clockOffset }, use, testInfo) => {
    const backend = await Backend.launch(fromSources(clockOffset, standIn ? ['stand-in'] : []));
    await use(backend);
    await backend.dispose();
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('backend.log', {
        body: Buffer.from(backend.log),
        contentType: 'application/octet-stream',
      });
  },

  account: async ({ backend }, use) => use(await backend.account()),

  problems: async ({}, use) => {
    const problems = new Problems();
    await use(problems);
    base.expect(problems.unexpected, 'console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, problems, clockOffset }, use) => {
    await prepare(context, problems, clockOffset);
    await use(context);
  },

  device: ({ context, page, backend, problems }, use) =>
    use(new Device(context, page, backend, problems)),

  app: ({ page }, use) => use(new Planner(page)),

  openPlan: ({ account, device }, use) =>
    use(async (seed, screen = 'schedule') => {
      const plan = await account.seedPlan(seed);
      await device.signIn({ path: `/plan/${plan.id}/${screen}` });
      return plan;
    }),

  newDevice: async ({ browser, backend, problems, clockOffset }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepare(context, problems, clockOffset);
      return new Device(context, await context.newPage(), backend, problems);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function prepare(context: BrowserContext, problems: Problems, clockOffset: number) {
  problems.watch(context);
  await context.addInitScript(shiftDate, clockOffset);
}
