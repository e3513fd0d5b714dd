export { expect } from '@playwright/test';
export type { Account, PlanSeed } from './Account';
export type { Device } from './Device';
export { expectAccessible } from './expectAccessible';
export { samplePhoto } from './samplePhoto';
export { screenshot } from './screenshot';
export { test } from './test';
