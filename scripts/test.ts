import { ensureBrowser } from './lib/ensureBrowser';
import { shell } from './lib/run';
import { runSteps } from './lib/runSteps';

await ensureBrowser();
await runSteps({
  'unit and API tests': () => shell('npm run test:unit'),
  'iOS and Android tests': () => shell('npm run test:native'),
  'browser tests': () => shell('npm run test:e2e'),
});
