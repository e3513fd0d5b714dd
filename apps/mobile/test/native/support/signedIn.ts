import type { PlanSeed } from '../../../../../e2e/support/Account';
import { newPhone } from './Phone';

/** A new phone, signed in to an account with one plan, and showing the list of plans. */
export async function signedInPhone(seed?: PlanSeed) {
  const phone = await newPhone();
  const account = await phone.backend.account();
  const plan = await account.seedPlan(seed);
  const app = phone.launch();
  await app.signIn();
  await app.screen.findByText('Our flat');
  return { phone, account, plan, app };
}

/** The same, with the plan opened. */
export async function openPlan(seed: PlanSeed = { codes: ['tiling'] }) {
  const signedIn = await signedInPhone(seed);
  await signedIn.app.press(/^Our flat/);
  return signedIn;
}
