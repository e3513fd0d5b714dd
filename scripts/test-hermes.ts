// The unit tests check the packages' answers on Node. This checks that a phone's engine agrees.
import assert from 'node:assert/strict';
import { globSync } from 'tinyglobby';
import { ROOT } from './lib/paths';
import { shell } from './lib/run';
import { CAN_RUN_HERMES, runOnHermes } from './lib/runOnHermes';
import { runSteps } from './lib/runSteps';

const linesOf = (output: string): string[] => output.trim().split(/\r?\n/);

async function compareEngines(program: string): Promise<void> {
  const [onNode, onHermes] = await Promise.all([
    shell(`tsx ${program}`, { stdio: 'pipe' }).then(linesOf),
    runOnHermes(`${ROOT}${program}`).then(linesOf),
  ]);
  assert.deepEqual(onHermes, onNode);
  console.log(`${onNode.length} answers agree`);
}

if (CAN_RUN_HERMES) {
  const programs = globSync('packages/*/test/answers.ts', { cwd: ROOT }).sort();
  await runSteps(Object.fromEntries(programs.map((file) => [file, () => compareEngines(file)])));
} else {
  console.log(`SKIPPED: there is no Hermes for ${process.platform} on ${process.arch}`);
}
