import type { Route } from '@playwright/test';
import { expect, expectAccessible, screenshot, test } from './support';
import { formatFor } from './support/appWords';
import { FIVE, Planner } from './support/Planner';

const STRIP = /Offline|waiting|attention|Sending|Server/;

test('acceptance 11: an expense added in airplane mode reaches a second device', async ({
  app,
  device,
  account,
  newDevice,
}) => {
  const { id } = await account.seedPlan();
  const path = `/plan/${id}/budget`;
  const other = await newDevice();
  await other.signIn({ path });
  await device.signIn({ path });

  await device.goOffline();
  await app.addExpense('500,000');
  await expect(app.button('Offline · 1 edit waiting')).toBeVisible();
  expect(await account.expenses(id)).toEqual([]);

  await device.goOnline();
  await expect(app.button(STRIP)).toBeHidden();
  await expect.poll(() => account.expenses(id)).toHaveLength(1);
  await other.foreground();
  await expect(new Planner(other.page).button(/₩500,000/)).toBeVisible();
});

test('an edit on its way is mentioned only once it is slow', async ({ app, page, openPlan }) => {
  await openPlan({}, 'budget');
  const held: Route[] = [];
  await page.route('**/expenses', (route) => held.push(route));
  const firstShown = page.waitForFunction(
    () => /waiting/.test(document.body.innerText) && Date.now(),
  );
  const startedAt = await page.evaluate(() => Date.now());

  await app.addExpense('8,000');
  await expect(app.button('Sending · 1 edit waiting')).toBeVisible();
  expect(await (await firstShown).jsonValue()).toBeGreaterThanOrEqual(startedAt + 3000);
  await held[0].continue();
  await expect(app.button(STRIP)).toBeHidden();
});

test('with the backend down, the core job works across reloads, and all of it arrives later', async ({
  app,
  page,
  device,
  account,
  backend,
  problems,
}) => {
  const old = await account.seedPlan({ name: 'Old idea' });
  await device.signIn();
  await expect(app.text('Old idea')).toBeVisible();
  await device.waitUntilKept();
  problems.allowNetworkErrors();
  await backend.stop();

  await page.reload();
  await app.menu('Delete plan');
  await app.sheetButton(/^Delete/).click();
  await app.createPlan();
  await app.arrange('Demolition', 'Wallpaper');
  await app.inProcess('Demolition', () => app.field('Estimated cost').fill('1,500,000'));
  await app.button('Save').click();
  await app.pin('Wallpaper', '2027-03-22');

  const address = page.url();
  await page.reload();
  await expect(app.row('Wallpaper')).toContainText('Mon 22 Mar');
  expect(page.url()).toBe(address);
  await app.button('Save').click();
  await expect(app.button(/^Offline · \d edits waiting$/)).toBeVisible();

  await backend.start();
  await device.foreground();
  await expect(app.button(STRIP)).toBeHidden();
  await expect.poll(() => account.plans()).toMatchObject([{ name: 'Our flat', status: 'saved' }]);
  const [plan] = await account.plans();
  expect(plan.id).not.toBe(old.id);
  await expect
    .poll(() => account.processes(plan.id))
    .toMatchObject([{ estimateKrw: 1_500_000 }, { start: '2027-03-22' }]);
});

test('two profiles move dates in one plan, and neither’s work is dropped', async ({
  page,
  device,
  account,
  newDevice,
}) => {
  const { id } = await account.seedPlan({ codes: FIVE });
  const path = `/plan/${id}/schedule`;
  const other = await newDevice();
  await other.signIn({ path });
  await device.signIn({ path });
  const [here, there] = [new Planner(page), new Planner(other.page)];
  const pins = async () =>
    (await account.processes(id)).flatMap(({ pinnedStart }) => pinnedStart ?? []);

  await device.goOffline();
  await here.pin('Flooring', '2027-06-14');
  await here.button('Save').click();
  await there.pin('Wallpaper', '2027-05-24');
  await there.button('Save').click();
  await expect.poll(pins).toEqual(['2027-05-24']);
  for (const { page } of [here, there]) await page.reload();

  await device.goOnline();
  await expect(here.text(/Another device saved “Our flat” first/)).toBeVisible();
  await expect(here.row('Wallpaper')).toContainText('Mon 24 May');
  await expect(here.row('Flooring')).toContainText('Mon 14 Jun');
  await expectAccessible(page);
  await screenshot(page, 'sync-offered-as-draft');
  await here.button('Save').click();
  await expect(here.text(/Another device/)).toBeHidden();
  await expect.poll(pins).toEqual(['2027-05-24', '2027-06-14']);

  await other.foreground();
  await expect(there.row('Flooring')).toContainText('Mon 14 Jun');
  await expect(there.text(/Another device saved the schedule/)).toBeVisible();
  await there.button('Dismiss').click();
  await expect(there.text(/Another device/)).toBeHidden();
});

test('a third plan made offline stays with its reason, and uploads whole once there is room', async ({
  app,
  page,
  device,
  account,
}) => {
  await account.seedPlan({ name: 'First' });
  await device.signIn();
  await expect(app.text('First')).toBeVisible();
  await device.goOffline();
  await app.createPlan({ name: 'Third' });
  await app.arrange('Demolition', 'Wallpaper');
  await account.seedPlan({ name: 'Second' });

  await device.goOnline();
  await app.button('1 edit needs attention').click();
  await expect(app.sheet).toContainText('Your account already has 2 plans');
  await expect(app.sheet).toContainText('Name: Third');
  await screenshot(page, 'sync-third-plan');

  await page.goto('/');
  await app.button('Menu for Second').click();
  await app.sheetButton('Delete plan').click();
  await app.sheetButton(/^Delete/).click();
  await expect(app.button(STRIP)).toBeHidden();
  await expect.poll(() => account.plans()).toMatchObject([{ name: 'First' }, { name: 'Third' }]);
  const [, third] = await account.plans();
  await expect.poll(() => account.processes(third.id)).toHaveLength(2);
});

test('someone else who signs in neither sees nor sends the queued edits', async ({
  app,
  page,
  device,
  account,
  openPlan,
  backend,
  problems,
}) => {
  problems.allowNetworkErrors();
  const { id } = await openPlan({}, 'budget');
  await page.route('**/expenses', (route) => route.abort());
  await app.addExpense('500,000');
  await page.goto('/settings');
  await app.button('Sign out').click();
  await expect(app.sheet).toContainText('1 edit has not been sent');
  await app.sheetButton('Sign out').click();
  await expect(device.signInButton).toBeVisible();
  await page.unroute('**/expenses');

  await device.signInWithPopup('Neighbour');
  await expect(app.text('No plans yet')).toBeVisible();
  await expect(app.button(STRIP)).toBeHidden();
  expect(await account.expenses(id)).toEqual([]);
  expect(await (await backend.account('Neighbour')).plans()).toEqual([]);

  await app.button('Settings').click();
  await app.button('Sign out').click();
  await device.signInWithPopup();
  await expect.poll(() => account.expenses(id)).toMatchObject([{ amountKrw: 500_000 }]);
});

test('a server with a full disk is named, and the edit goes on waiting', async ({
  app,
  page,
  account,
  openPlan,
  problems,
}) => {
  problems.allowStatus(507);
  const { id } = await openPlan({}, 'budget');
  await page.route('**/expenses', (route) => route.fulfill({ status: 507 }));
  await app.addExpense('8,000');
  await app.button('Server storage is full · 1 edit waiting').click();
  await screenshot(page, 'sync-server-full');

  await page.unroute('**/expenses');
  await expect(app.sheet).toContainText('Everything is synced', { timeout: 30_000 });
  expect(await account.expenses(id)).toHaveLength(1);
});

test('a browser that gives no storage gets a clear message', async ({ page, device }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'locks', { value: undefined }));
  await device.signInWithPopup();
  await expect(page.getByText('Your plans could not be opened')).toBeVisible();
  await expectAccessible(page);
});

for (const language of ['en', 'ko'] as const) {
  test.describe(language, () => {
    test.use({ language, viewport: { width: 320, height: 640 } });

    test('an edit that lost to a delete shows its data, and Discard asks first', async ({
      app,
      page,
      account,
      openPlan,
    }) => {
      const { t, krw } = formatFor(language);
      const { id } = await openPlan({}, 'budget');
      await app.button(t('budget.add')).click();
      await app.field(t('budget.amount')).fill('1,500,000');
      await app.field(t('budget.memo')).fill('Porcelain tiles');
      await account.request('DELETE', `/plans/${id}`);
      await app.sheetButton(t('common.save')).click();

      await expect(app.text(t('plans.gone'))).toBeVisible();
      const strip = app.button(t('sync.attention', { count: 1 }));
      await strip.click();
      await expect(app.sheet).toContainText(t('sync.reason.deleted'));
      await expect(app.sheet).toContainText(krw(1_500_000));
      await expect(app.sheet).toContainText('Porcelain tiles');
      await expectAccessible(page);
      await screenshot(page, `sync-rejected-${language}`);

      await app.sheetButton(t('common.discard')).click();
      await expect(app.text(t('sync.confirm.message'))).toBeVisible();
      await app.sheetButton(t('common.discard')).click();
      await app.sheetButton(t('common.done')).click();
      await expect(strip).toBeHidden();
    });
  });
}
