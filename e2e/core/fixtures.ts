import { type PlanSeed, test as base } from '../support';
import { FIVE, Planner } from '../support/Planner';

export { expect } from '../support';

export const test = base.extend({
  app: ({ page }, use) => use(new Planner(page)),

  /** Seeds a saved plan, of five processes from Mon 8 March unless told otherwise, and opens it. */
  openPlan: ({ account, device }, use) =>
    use(async (seed: PlanSeed = {}, screen = 'schedule') => {
      const plan = await account.seedPlan({ codes: FIVE, startDate: '2027-03-08', ...seed });
      await device.signIn({ path: `/plan/${plan.id}/${screen}` });
      return plan;
    }),
});
