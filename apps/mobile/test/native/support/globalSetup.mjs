import { tsImport } from 'tsx/esm/api';

// Jest would compile the build scripts to CommonJS, in which they cannot find their own folder.
export default async function globalSetup() {
  const setup = await tsImport('../../../../../e2e/support/bundleTestBackend.ts', import.meta.url);
  globalThis.removeTestBackend = await setup.bundleTestBackend();
}
