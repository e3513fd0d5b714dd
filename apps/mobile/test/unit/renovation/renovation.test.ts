import { expect, test } from 'vitest';
import { liveThrough } from './liveThrough';
import { withSites } from './site';

const newSite = withSites();
const RUNS = Number(process.env.RENOVATIONS ?? 10);

test.each(['inOrder', 'flexible'])(
  'whole renovations are recorded as they were shown, with nothing in the past or in a cure unwarned: %s',
  { timeout: RUNS * 10_000 },
  async (arrangement) => {
    const runs = [];
    for (let seed = 1; seed <= RUNS; seed += 1)
      runs.push(await liveThrough(newSite, seed, arrangement));
    for (const thing of ['facts', 'slips', 'inCure', 'takenBack']) {
      expect(
        runs.reduce((sum, counts) => sum + counts[thing], 0),
        thing,
      ).toBeGreaterThan(5);
    }
  },
);
