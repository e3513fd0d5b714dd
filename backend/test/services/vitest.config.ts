import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  test: {
    include: ['test/**/*.test.ts', 'test/services/*.services.ts'],
    globalSetup: 'test/services/startServices.ts',
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
