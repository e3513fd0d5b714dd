import { createStandIn } from '@chagok/backend';
import { expect, test } from 'vitest';
import { simulate } from './simulation/simulate';
import { World } from './simulation/World';
import { PHOTO } from './support/household';

// SYNC_SEEDS=1-10000 runs more of them, and SYNC_SEEDS=17 runs one.
const [FIRST, LAST = FIRST] = (process.env.SYNC_SEEDS ?? '1-200').split('-').map(Number);
const BATCH = 25;

async function faultsIn(first: number, last: number, keepsWriteIds = true) {
  const backend = await createStandIn({ now: () => new Date('2027-01-06T00:00:00Z') });
  const faults: string[] = [];
  for (let seed = first; seed <= last; seed++) {
    const world = new World(backend, seed, PHOTO, keepsWriteIds);
    await simulate(world).catch((error) => {
      faults.push(
        `Seed ${seed}: ${error.message}${FIRST === LAST ? `\n${world.trace.join('\n')}` : ''}`,
      );
    });
  }
  await backend.api.close();
  return faults;
}

for (let first = FIRST; first <= LAST; first += BATCH) {
  const last = Math.min(first + BATCH - 1, LAST);
  test(`devices and server agree, and no edit is lost or doubled: seeds ${first} to ${last}`, async () => {
    expect((await faultsIn(first, last)).join('\n\n')).toBe('');
  });
}

test('the simulation finds edits applied twice when writes lose their ids', async () => {
  const faults: string[] = [];
  const isFound = () => faults.some((fault) => fault.includes('was applied twice'));
  for (let first = 1; first <= 200 && !isFound(); first += 10)
    faults.push(...(await faultsIn(first, first + 9, false)));
  expect(isFound()).toBe(true);
}, 300_000);
