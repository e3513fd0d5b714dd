import { type PlanSeed, test as base } from '../support';
import { FIVE } from '../support/Planner';

export { expect } from '../support';

export const test = base.extend({
  /** Here a plan has five processes from Mon 8 March, unless told otherwise. */
  openPlan: ({ openPlan }, use) =>
    use((seed: PlanSeed = {}, screen?: string) =>
      openPlan({ codes: FIVE, startDate: '2027-03-08', ...seed }, screen),
    ),
});
