import { expect, expectAccessible, screenshot, test } from './support';
import { Backend, fromSources } from './support/Backend';

const FAILED = 'Sign-in failed, try again';

test('acceptance 1: a new user who signs in sees "No plans yet"', async ({ page, device }) => {
  await page.goto('/');
  await expect(page.getByText(/Schedules are only suggestions/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in-en');

  await device.signInWithPopup();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create' })).toBeEnabled();
});

test.describe('in Korean', () => {
  test.use({ language: 'ko', viewport: { width: 320, height: 568 } });

  test('the page is labelled as Korean', async ({ page, device }) => {
    await page.goto('/');
    await expect(device.signInButton).toHaveText('카카오 로그인');
    await expect(page).toHaveTitle('차곡');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
    await screenshot(page, 'sign-in-ko');
  });
});

test('cancelling or closing the window stays on Sign-in with no error', async ({
  page,
  device,
}) => {
  const cancelled = await device.openSignInPopup();
  await cancelled.getByText('Cancel').click({ noWaitAfter: true });
  await expect(device.signInButton).toBeEnabled();
  expect(cancelled.isClosed()).toBe(true);
  await expect(page.getByText(FAILED)).toBeHidden();

  await (await device.openSignInPopup()).close();
  await expect(device.signInButton).toBeEnabled();
  await expect(page.getByText(FAILED)).toBeHidden();
});

test('a failed sign-in says so, and the next try works', async ({ page, device, problems }) => {
  problems.allowStatus(503);
  await page.route('**/auth/kakao', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const popup = await device.openSignInPopup();
  await popup.getByRole('textbox').fill('Homeowner');
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
  await expect(page.getByRole('alert')).toContainText(FAILED);

  await device.signInWithPopup();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a return address that this device did not ask for signs nobody in', async ({
  page,
  device,
}) => {
  await page.goto('/signed-in?code=stray&state=stray');
  await expect(page.getByText(FAILED)).toBeVisible();
  await expect(device.signInButton).toBeEnabled();
});

test('a fresh device never says "No plans yet" before it has heard from the server', async ({
  page,
  device,
  account,
  problems,
}) => {
  problems.allowNetworkErrors();
  await account.seedPlan({ name: 'Mapo flat' });
  await page.route('**/changes*', (route) => route.abort());
  await device.signInWithPopup();
  await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
  await expect(page.getByText('No plans yet')).toBeHidden();

  await page.unroute('**/changes*');
  await expect(page.getByText('Mapo flat')).toBeVisible();
});

test('a second tab waits, and carries on when the first is closed', async ({
  page,
  device,
  account,
}) => {
  await account.seedPlan({ name: 'Mapo flat' });
  await device.signIn();
  const second = await device.context.newPage();
  await second.goto('/');
  await expect(second.getByText('Chagok is open in another tab')).toBeVisible();
  await screenshot(second, 'another-tab');

  await page.close();
  await expect(second.getByText('Mapo flat')).toBeVisible();
});

test('an unknown address offers the way back', async ({ page, device }) => {
  await device.signIn();
  await page.goto('/plan/of/no/such/kind');
  await page.getByRole('button', { name: 'Go to my plans' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('the demo address opens its sample schedule, and leads to Sign-in on a real backend', async ({
  page,
  device,
  clockOffset,
  problems,
}) => {
  problems.allowStatus(404);
  await page.goto('/demo');
  await expect(device.signInButton).toBeVisible();

  const demo = await Backend.launch(fromSources(clockOffset, ['--demo']));
  try {
    await page.goto(`${demo.url}/demo`);
    await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
    await page.close();
  } finally {
    await demo.dispose();
  }
});
