import { format } from 'node:util';
import { loopbackFetch } from '../doubles/Network';
import { disposePhones } from './Phone';

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

globalThis.fetch = loopbackFetch as typeof fetch;

// Node has these and Hermes does not.
Reflect.deleteProperty(globalThis, 'crypto');
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// Replies from a real backend arrive whenever they do, so they cannot be wrapped in `act`.
const ACT_WARNING = /\bact\(/;
const errors: string[] = [];

// react-native-modal sets this off at every launch.
const MODAL_WARNING = /InteractionManager has been deprecated/;
const { warn } = console;

beforeEach(() => {
  console.warn = (...args) => {
    if (!MODAL_WARNING.test(format(...args))) warn(...args);
  };
  console.error = (...args) => {
    if (!ACT_WARNING.test(format(...args))) errors.push(format(...args));
  };
});

afterEach(async () => {
  await disposePhones();
  expect(errors.splice(0)).toEqual([]);
});
