import { expect, test } from './fixtures';

test('the core job can be done by keyboard alone', async ({ app, page, device, account }) => {
  const { keyboard } = page;
  const reach = async (target) => {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 80; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const press = async (target, key = 'Enter') => {
    await reach(target);
    await keyboard.press(key);
  };
  const type = async (name, text) => {
    await reach(app.field(name));
    await keyboard.type(text);
  };

  await device.signIn();
  await press(app.button('Create'));
  await type('Name', 'Our flat');
  await type('Start date', '03082027');
  await type('Total budget', '1000만');
  await type('Area', '84');
  await press(app.button('Save'));
  await press(app.checkbox('Wallpaper'), 'Space');
  await press(app.checkbox('Flooring'), 'Space');
  await press(app.button('Arrange'));

  await press(app.row('Flooring').getByRole('button'));
  await type('Pinned start date', '03102027');
  await type('Estimated cost', '380만');
  await press(app.button('Back to schedule'));
  await press(app.button('Save'));
  await expect(app.sheet).toContainText('it starts 1 day early');
  await keyboard.press('Escape');
  await expect(app.sheet).toBeHidden();

  await press(app.button('Save'));
  await press(app.sheetButton('Fix all'));
  await press(app.sheetButton('Save'));
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ status: 'saved', startDate: '2027-03-08' }]);
  const [{ id }] = await account.plans();
  expect((await account.processes(id))[1]).toMatchObject({
    pinnedStart: '2027-03-11',
    estimateKrw: 3_800_000,
  });
});
