import { createStandIn } from '@chagok/backend';
import { CURSOR_HEADER, WRITE_ID_HEADER } from '@chagok/contract';
import { expect, test } from 'vitest';
import { simulate } from './simulation/simulate';
import { World } from './simulation/World';
import { PHOTO } from './support/household';

// SYNC_SEEDS=1-10000 runs more of them, and SYNC_SEEDS=17 runs one.
const [FIRST, LAST = FIRST] = (process.env.SYNC_SEEDS ?? '1-120').split('-').map(Number);
const BATCH = 40;
const TIMEOUT_MS = 300_000;

async function faultsIn(first: number, last: number, droppedHeader?: string) {
  const backend = await createStandIn({ now: () => new Date('2027-01-06T00:00:00Z') });
  const faults: string[] = [];
  for (let seed = first; seed <= last; seed++) {
    const world = new World(backend, seed, PHOTO, droppedHeader);
    await simulate(world).catch((error) => {
      const steps = FIRST === LAST ? `\n${world.trace.join('\n')}` : '';
      faults.push(`Seed ${seed}: ${error.message}${steps}`);
    });
  }
  await backend.api.close();
  return faults;
}

for (let first = FIRST; first <= LAST; first += BATCH) {
  const last = Math.min(first + BATCH - 1, LAST);
  test(
    `nothing vanishes unseen, and all agree: seeds ${first} to ${last}`,
    async () => {
      expect((await faultsIn(first, last)).join('\n\n')).toBe('');
    },
    TIMEOUT_MS,
  );
}

test.skipIf(process.env.SYNC_SEEDS).each([
  ['do not say what they saw, as in version 1', CURSOR_HEADER, 'Vanished unseen'],
  ['lose their ids', WRITE_ID_HEADER, 'Applied twice'],
])(
  'the simulation fails when writes %s',
  async (_, header, fault) => {
    let found = '';
    for (let first = 1; first <= 200 && !found.includes(fault); first += 5)
      found += await faultsIn(first, first + 4, header);
    expect(found).toContain(fault);
  },
  TIMEOUT_MS,
);
