import { shell } from './lib/run';
import { runSteps } from './lib/runSteps';

const TYPED_PROJECTS = [
  '.',
  'packages/contract',
  'packages/scheduler',
  'backend',
  'apps/mobile',
  'apps/mobile/web',
];

await runSteps(
  { lint: () => shell('eslint --max-warnings 0 --cache --cache-location .cache/eslint .') },
  {
    format: () => shell('prettier --check .'),
    ...Object.fromEntries(
      TYPED_PROJECTS.map((project) => [`types of ${project}`, () => shell(`tsc -p ${project}`)]),
    ),
  },
);
