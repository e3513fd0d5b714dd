import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const appRoot = fileURLToPath(new URL('apps/mobile/', import.meta.url));

export default defineConfig({
  test: {
    // Generous, because a busy two-core machine must not fail a correct test.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'backend', include: ['backend/test/**/*.test.ts'] } },
      {
        extends: true,
        resolve: { alias: [{ find: /^@\//, replacement: appRoot }] },
        test: {
          name: 'app',
          include: ['apps/mobile/test/unit/**/*.test.ts'],
          setupFiles: 'apps/mobile/test/unit/setup.ts',
        },
      },
    ],
  },
});
