import { Planner } from '../support/Planner';
import { expect, test } from './fixtures';

test('acceptance 2: with two plans, Create is disabled with its note', async ({
  app,
  account,
  device,
}) => {
  await account.seedPlan();
  await account.seedPlan({ name: 'Parents’ flat' });
  await device.signIn();
  await expect(app.button('Create')).toBeDisabled();
  await expect(app.text('Delete a plan to start another')).toBeVisible();
});

test('acceptance 3: Demolition from a Friday runs to Monday', async ({ app, device }) => {
  await device.signIn();
  await app.createPlan({ start: '2027-03-05' });
  await app.arrange('Demolition');
  await expect(app.row('Demolition')).toContainText('Fri 5 Mar – Mon 8 Mar · 2 work days');
});

test('acceptance 4: Flooring waits two days for the wallpaper', async ({ app, device }) => {
  await device.signIn();
  await app.createPlan();
  await app.arrange('Flooring', 'Wallpaper');
  await expect(app.rows).toContainText([
    /Wallpaper.*Mon 8 Mar – Tue 9 Mar/,
    /Flooring.*Thu 11 Mar ·/,
  ]);
  await expect(app.row('Wallpaper')).toContainText(
    'dries for 2 days; work may follow from Thu 11 Mar',
  );
});

test('acceptance 5: pinning the third process five days later shifts only what follows', async ({
  app,
  openPlan,
}) => {
  await openPlan();
  await expect(app.row('Carpentry')).toContainText('Fri 12 Mar – Tue 16 Mar');
  await app.pin('Carpentry', '2027-03-17');
  await expect(app.rows).toContainText([
    'Mon 8 Mar – Tue 9 Mar ·',
    'Wed 10 Mar – Thu 11 Mar ·',
    /Pinned.*Wed 17 Mar – Fri 19 Mar ·/,
    'Mon 22 Mar – Tue 23 Mar ·',
    'Thu 25 Mar ·',
  ]);
  await expect(app.text('3 processes move, the finish is 3 days later')).toBeVisible();
});

test('acceptance 6: saving Flooring pinned before the wallpaper dries shows short_wait', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: ['wallpaper', 'flooring'] });
  await app.pin('Flooring', '2027-03-10');
  await app.button('Save').click();
  await expect(app.sheet).toContainText('Short wait');
  await expect(app.sheet).toContainText(
    'Flooring needs the wallpaper paste to dry for 2 days; it starts 1 day early',
  );
  await expect(app.sheetButton('Fix')).toBeVisible();
  await expect(app.sheetButton('Save anyway')).toBeVisible();
});

const QUOTES = {
  'Site protection': '30만',
  Demolition: '280만',
  Plumbing: '1,500,000',
  Waterproofing: '80만원',
  'Electrical wiring': '₩1,800,000',
  Carpentry: '450만',
  Tiling: '420만',
  'Bathroom fixtures': '260만',
  'Interior film': '170만',
  Wallpaper: '240만',
  Flooring: '380만',
  'Kitchen cabinets': '650만',
  'Lights and switches': '120만',
  'Move-in cleaning': '45만',
};

test('a new user plans a whole flat, and finds it again on a second device', async ({
  app,
  device,
  account,
  backend,
  problems,
  newDevice,
}) => {
  test.slow();
  await device.signInWithPopup();
  await app.createPlan({ start: '2027-04-26', budget: '3800만', area: '84.9' });
  await app.arrange(...Object.keys(QUOTES));

  await app.text('14 processes have no price yet').click();
  for (const [name, quote] of Object.entries(QUOTES)) await app.field(name).fill(quote);
  await app.button('Done').click();
  await expect(app.page.getByRole('group', { name: 'Budget left ₩3,450,000' })).toBeVisible();

  // The schedule steps over 3, 5 and 13 May.
  await expect(app.row('Waterproofing')).toContainText('Substitute holiday, Mon 3 May');
  await expect(app.row('Electrical wiring')).toContainText(/Tue 4 May – Thu 6 May.*Children's Day/);
  await expect(app.row('Carpentry')).toContainText(
    /Fri 7 May – Wed 12 May.*Buddha's Birthday, Thu 13 May/,
  );
  await expect(app.row('Tiling')).toContainText('Fri 14 May – Tue 18 May');

  await app.pin('Tiling', '2027-05-21');
  await expect(app.row('Wallpaper')).toContainText('Thu 3 Jun – Mon 7 Jun');
  await app.pin('Flooring', '2027-06-08');
  await app.button('Save').click();
  await expect(app.sheet).toContainText(
    'Flooring needs the wallpaper paste to dry for 2 days; it starts 1 day early',
  );
  await app.sheetButton('Fix').click();
  await app.button('Use the earliest safe day, Wed 9 Jun').click();
  await expect(app.text('Short wait')).toBeHidden();
  await app.button('Back to schedule').click();
  await app.button('Save').click();
  await expect(app.text('These dates are saved.')).toBeVisible();
  const rows = await app.rows.allInnerTexts();

  await expect.poll(async () => (await account.plans())[0].status).toBe('saved');
  problems.allowNetworkErrors();
  await backend.restart();

  const other = await newDevice();
  await other.signInWithPopup();
  const second = new Planner(other.page);
  await second.button(/^Our flat/).click();
  await expect.poll(() => second.rows.allInnerTexts()).toEqual(rows);
});
