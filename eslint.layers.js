import fs from 'node:fs';

// The app's folders from the bottom up. Each may import only those before it.
const LIB = [
  ...['dates', 'i18n', 'feedback', 'outside', 'api', 'store', 'plan', 'forms', 'sync'],
  ...['photos', 'shares', 'defects', 'schedule', 'costs', 'options', 'crews', 'pages', 'todo'],
  ...['reminders', 'session'],
];
const SCREENS = [
  ...['options', 'plan', 'planForm', 'planList', 'settings', 'defects', 'costs', 'budget'],
  ...['crews', 'handover', 'todo', 'schedule', 'process', 'estimates', 'picker'],
];
const LAYERS = [
  'constants',
  ...LIB.map((name) => `lib/${name}`),
  'components/ui',
  'components/photos',
  'components/sync',
  ...SCREENS.map((name) => `components/screens/${name}`),
  'components/shell',
  'components/screens/signIn',
];

const APP = `${import.meta.dirname}/apps/mobile`;

for (const parent of ['lib', 'components/screens']) {
  const stray = fs
    .readdirSync(`${APP}/${parent}`)
    .find((it) => !LAYERS.includes(`${parent}/${it}`));
  if (stray) throw new Error(`Give ${parent}/${stray} its place in eslint.layers.js.`);
}

export const layers = {
  files: ['apps/mobile/{components,constants,lib}/**'],
  settings: { 'import/resolver': { typescript: { project: `${APP}/tsconfig.json` } } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: APP,
        zones: LAYERS.slice(0, -1).map((target, index) => ({
          target,
          from: LAYERS.slice(index + 1),
          message: 'That folder is in a higher layer; see eslint.layers.js.',
        })),
      },
    ],
  },
};
