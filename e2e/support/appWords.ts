import { require } from 'tsx/cjs/api';

/** The app's own messages and formats, for a test that runs in both languages. */
export const { formatFor } = require('../../apps/mobile/lib/i18n/format.ts', import.meta.url);
