import { register } from 'node:module';
import { defineConfig } from '@playwright/test';

register('./e2e/support/jsonImports.js', import.meta.url);

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  // One folder a run, so that runs side by side do not clear each other's traces.
  outputDir: `test-results/${(process.env.TEST_RUN ??= String(process.pid))}`,
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      testIgnore: '**/package/**',
      // On a busy machine, a sliding sheet can move a button from under a click.
      use: { reducedMotion: 'reduce' },
    },
    { name: 'package', testDir: 'e2e/package', timeout: 30 * 60_000 },
    { name: 'docs', testDir: 'e2e/docs', testMatch: '*.shots.ts' },
    { name: 'bench', testDir: 'e2e/bench', testMatch: '*.bench.ts', timeout: 15 * 60_000 },
  ],
});
