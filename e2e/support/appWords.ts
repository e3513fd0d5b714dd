import { require } from 'tsx/cjs/api';
import { DEFAULT_NOW } from './shiftDate';

const app = require('../../apps/mobile/lib/i18n/format.ts', import.meta.url);

/** The app's own messages and formats, for a test that runs in both languages. */
export const formatFor = (language: string) =>
  app.formatFor(language, new Date(DEFAULT_NOW).getFullYear());
