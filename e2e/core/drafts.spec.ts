import { Planner } from '../support/Planner';
import { expect, test } from './fixtures';

const details = { wallpaper: { estimateKrw: 2_400_000, contactName: 'Wallpaper crew' } };

for (const status of ['saved', 'draft']) {
  test(`undo takes back a pin, work days and an untick in turn, on a ${status} plan`, async ({
    app,
    openPlan,
    account,
  }) => {
    const plan = await openPlan({ details, status });
    await app.pin('Carpentry', '2027-03-17');
    await app.inProcess('Demolition', () => app.button('Work days: one more').click());
    await app.menu('Pick processes');
    await app.checkbox('Wallpaper').click();
    await expect(app.sheet).toContainText('the estimate of ₩2,400,000, the contact');
    await app.sheetButton('Remove').click();
    await app.arrange();
    await expect(app.rows).toHaveCount(4);

    await app.button('Undo').click();
    await expect(app.row('Wallpaper')).toContainText('₩2,400,000');
    await expect(app.row('Demolition')).toContainText('3 work days');
    await app.button('Undo').click();
    await expect(app.row('Demolition')).toContainText('2 work days');
    await expect(app.row('Carpentry')).toContainText('Pinned');
    await app.button('Undo').click();
    await expect(app.row('Carpentry')).not.toContainText('Pinned');
    await expect(app.button('Undo')).toBeDisabled();
    await expect.poll(() => account.processes(plan.id)).toEqual(plan.processes);

    await app.button('Redo').click();
    await expect(app.row('Carpentry')).toContainText('Wed 17 Mar');
  });
}

test('undoing a pick that has since been priced asks first, and redo brings the price back', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: [] }, 'pick');
  await app.arrange('Tiling');
  await app.inProcess('Tiling', () => app.field('Estimated cost').fill('420만'));
  await expect(app.row('Tiling')).toContainText('₩4,200,000');
  await app.button('Undo').click();
  await expect(app.sheet).toContainText('This takes out Tiling, with what you entered there');
  await app.sheetButton('Undo').click();
  await expect(app.text('No processes yet')).toBeVisible();
  await app.button('Redo').click();
  await expect(app.row('Tiling')).toContainText('₩4,200,000');
});

test('a draft survives a restart, moves no saved date, and is discarded', async ({
  app,
  openPlan,
  device,
  account,
}) => {
  const plan = await openPlan();
  await app.pin('Carpentry', '2027-03-17');
  await app.menu('Pick processes');
  await app.arrange('Lights and switches');
  await app.inProcess('Lights and switches', () => app.field('Estimated cost').fill('90만'));
  await expect(app.row('Lights and switches')).toContainText('₩900,000');

  const again = new Planner(await device.restart(`/plan/${plan.id}/schedule`));
  await expect(again.row('Carpentry')).toContainText(/Wed 17 Mar.*Was Fri 12 Mar/);
  await expect(again.row('Lights and switches')).toContainText('₩900,000');
  expect(await account.processes(plan.id)).toEqual(plan.processes);

  await again.button('Discard').click();
  await expect(again.sheet).toContainText('This draft added Lights and switches, so any price');
  await again.sheetButton('Discard').click();
  await expect(again.rows).toHaveCount(5);
  await expect(again.button('Save')).toBeHidden();
});

test('a new off day asks for a review and moves nothing by itself', async ({
  app,
  openPlan,
  account,
  device,
}) => {
  await openPlan();
  await account.request('POST', '/me/off-days', {
    id: crypto.randomUUID(),
    date: '2027-03-10',
    label: 'Lift repair',
  });
  await device.foreground();
  await expect(app.text('This plan needs review')).toBeVisible();
  await expect(app.row('Electrical wiring')).toContainText('Wed 10 Mar – Thu 11 Mar ·');
  await app.button('Review the new dates').click();
  await expect(app.row('Electrical wiring')).toContainText('Thu 11 Mar – Fri 12 Mar ·');
  await expect(app.row('Demolition')).toContainText('Lift repair, Wed 10 Mar');
  await app.button('Save').click();
  await expect(app.sheet).toContainText('Wed 10 Mar – Thu 11 Mar → Thu 11 Mar – Fri 12 Mar');
});

test('Fix all lists the pins that it changes, as one undo step', async ({ app, openPlan }) => {
  await openPlan();
  await app.pin('Carpentry', '2027-03-11');
  await app.pin('Flooring', '2027-03-18');
  await expect(app.row('Carpentry')).toContainText(
    'Carpentry would share the site with Electrical wiring',
  );
  await app.button('Save').click();
  await app.sheetButton('Fix all').click();
  await expect(app.sheet).toContainText(
    /2 pins changed.*Thu 11 Mar → Fri 12 Mar.*Thu 18 Mar → Mon 22 Mar/,
  );
  await expect(app.sheet).toContainText('No new warnings');
  await app.sheetButton('Close').click();
  await app.button('Undo').click();
  await expect(app.row('Carpentry')).toContainText('Thu 11 Mar – Mon 15 Mar');
  await expect(app.row('Flooring')).toContainText('Thu 18 Mar ·');
});

test('"Save anyway" is remembered until the dates change', async ({ app, openPlan }) => {
  await openPlan({
    codes: ['wallpaper', 'flooring', 'lighting'],
    pins: { flooring: '2027-03-10' },
  });
  await app.button('Save').click();
  await app.sheetButton('Save anyway').click();
  await expect(app.row('Flooring')).toContainText('Accepted risk');

  await app.pin('Lights and switches', '2027-03-22');
  await app.button('Save').click();
  await expect(app.sheet).toContainText('Tell the crews');
  await app.sheetButton('Done').click();

  await app.inProcess('Flooring', () => app.button('Work days: one more').click());
  await app.button('Save').click();
  await expect(app.sheetButton('Save anyway')).toBeVisible();
});

test('the floor can go before the wallpaper, and the order can be restored', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: ['wallpaper', 'flooring'] });
  await app.inProcess('Flooring', async () => {
    await app.button('Wait and order').click();
    await app.sheetButton('Move before Wallpaper').click();
    await app.sheetButton('Done').click();
  });
  await expect(app.rows).toContainText([/^1Flooring/, /^2Wallpaper/]);
  await app.button('Save').click();
  await expect(app.sheet).toContainText('Paste, damp and ladders would mark or swell a new floor.');
  await app.sheetButton('Restore order').click();
  await app.sheetButton('Close').click();
  await expect(app.rows).toContainText([/^1Wallpaper/, /^2Flooring/]);
});

test('own work and a second visit take their place in the order', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan({ codes: ['carpentry', 'wallpaper'] });
  await app.button('Add your own process or a visit').click();
  await app.sheetButton('Add').click();
  await expect(page.getByRole('alert')).toHaveText('This is needed');
  await app.field('Process name').fill('Blinds');
  await page.getByRole('radio', { name: 'Carpentry' }).click();
  await app.sheetButton('Add').click();

  await app.button('Add your own process or a visit').click();
  await page.getByRole('radio', { name: 'A second visit' }).click();
  await app.sheetButton('Add').click();
  await expect(app.rows).toContainText([
    /Carpentry/,
    /Blinds.*Thu 11 Mar/,
    /Wallpaper/,
    /Carpentry \(visit 2\).*Wed 17 Mar/,
  ]);
});
