import { addDefect, button, createLink, storedPhotos } from './defects/defectActions';
import { expect, expectAccessible, test } from './support';

test('the language changes at once and is remembered', async ({ page, device }) => {
  await device.signIn({ path: '/settings' });
  await expect(page.getByText('The web version cannot send reminders')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await page.reload();
  await expect(button(page, '로그아웃')).toBeVisible();
});

test('a non-work day asks for review of the plans it touches, and moves nothing', async ({
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan({ codes: ['demolition', 'tiling'] });
  await account.seedPlan({ name: 'Later', startDate: '2027-09-01', codes: ['demolition'] });
  await device.signIn({ path: '/settings' });
  await button(page, 'Add non-work day').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').getByText('Choose a date')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2027-05-05');
  await expect(page.getByText('This day is already off')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Date', { exact: true }).fill('');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').getByText(/2020/)).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2027-04-27');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Lift inspection');
  await button(page, 'Save').click();

  await expect(page.getByText(/need review/)).toHaveText([/“Our flat”/]);
  await expect
    .poll(() => account.request('GET', '/me/off-days'))
    .toMatchObject([{ date: '2027-04-27', label: 'Lift inspection' }]);
  expect(await account.processes(plan.id)).toEqual(plan.processes);
  await expectAccessible(page);

  await button(page, 'Open plan Our flat').click();
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Remove Tue 27 Apr 2027').click();
  await expect(page.getByText(/need review/)).toBeHidden();
  await expect.poll(() => account.request('GET', '/me/off-days')).toEqual([]);
});

test('a day that two devices added is one row, names a crew pinned on it, and can be put back', async ({
  app,
  page,
  account,
  openPlan,
}) => {
  const date = '2027-04-27';
  const plan = await openPlan({ codes: ['demolition'] });
  await app.pin('Demolition', date);
  await app.button('Save').click();
  await expect.poll(() => account.processes(plan.id)).toMatchObject([{ pinnedStart: date }]);
  for (const label of ['Lift', 'Exams']) {
    await account.request('POST', '/me/off-days', { id: crypto.randomUUID(), date, label });
  }
  await page.goto('/settings');
  const reasons = page.getByText(/Lift · Exams|Exams · Lift/);
  await expect(reasons).toBeVisible();
  await expect(page.getByText(/Demolition in “Our flat” is pinned to Tue.27.Apr/)).toBeVisible();

  await button(page, /^Remove Tue 27 Apr/).click();
  await expect(reasons).toBeHidden();
  await button(page, /^Undo/).click();

  await expect(reasons).toBeVisible();
  await expect.poll(() => account.request('GET', '/me/off-days')).toHaveLength(2);
});

test('signing out with unsent edits asks first', async ({ page, device, account }) => {
  await account.request('POST', '/me/off-days', { id: crypto.randomUUID(), date: '2027-04-27' });
  await device.signIn({ path: '/settings' });
  await device.goOffline();
  await button(page, /^Remove Tue 27 Apr/).click();
  await expect(button(page, /^Remove Tue 27 Apr/)).toBeHidden();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 edit has not been sent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await expect(device.signInButton).toBeVisible();
});

test('deleting the account erases plans, links and the photos on this device', async ({
  page,
  device,
  account,
  openPlan,
}) => {
  await openPlan({}, 'defects');
  await addDefect(page, 'Hall', 1);
  const url = await createLink(page, ['Hall']);

  await page.goto('/settings');
  await button(page, 'Delete my account and data').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delet');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('Delete ');
  await expectAccessible(page);
  await button(page, 'Delete for good').click();
  await expect(device.signInButton).toBeVisible();

  expect((await fetch(url)).status).toBe(410);
  await expect(account.plans()).rejects.toThrow('401');
  await expect.poll(() => storedPhotos(page, 'photo-copies')).toBe(0);
  await device.signIn();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a deletion that does not reach the server says so and keeps everything', async ({
  page,
  device,
  account,
}) => {
  await account.seedPlan();
  await device.signIn({ path: '/settings' });
  await device.failRequests('**/me');
  await button(page, 'Delete my account and data').click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('The deletion could not be confirmed')).toBeVisible();
  expect(await account.plans()).toHaveLength(1);
});
