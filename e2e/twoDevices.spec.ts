import { button, choosePhotos, jpegs, loadedImages, storedPhotos } from './defects/defectActions';
import { expect, expectAccessible, screenshot, test } from './support';
import { formatFor } from './support/appWords';
import { FIVE } from './support/Planner';

test('a half-written defect is shown with its photos when its plan is deleted elsewhere', async ({
  app,
  page,
  device,
  account,
  openPlan,
}) => {
  const { id } = await openPlan({}, 'defects');
  await button(page, 'Add defect').click();
  await choosePhotos(page, await jpegs(2));
  await expect(page.getByText('Photos (2 of 10)')).toBeVisible();
  await app.field('Location').fill('Under the sink');
  await account.request('DELETE', `/plans/${id}`);
  await device.foreground();

  await app.button('1 edit needs attention').click();
  await expect(app.sheet).toContainText(/Location: Under the sink.*Photos added:/s);
  await expect.poll(() => loadedImages(app.sheet)).toBe(2);
  await expect(app.sheetButton('Retry')).toBeHidden();
  await app.sheetButton('Photo 1').click();
  await expect.poll(() => loadedImages(app.sheet)).toBe(3);
  await screenshot(page, 'sync-deleted-under-form');

  await app.sheetButton('Discard').click();
  await expect(app.text('Discard for good?')).toBeVisible();
  await app.sheetButton('Discard').click();
  await expect.poll(() => storedPhotos(page, 'waiting-photos')).toBe(0);
});

test('a deleted account is erased from a reloaded page, which says so', async ({
  page,
  device,
  account,
  problems,
}) => {
  problems.allowStatus(401);
  await account.seedPlan();
  await device.signIn();
  await expect(page.getByText('Our flat')).toBeVisible();
  await account.request('DELETE', '/me');
  await page.reload();
  await expect(page.getByText('Your account and its data were deleted.')).toBeVisible();
  await expect(page.getByText('Sign-in failed')).toBeHidden();
});

test.describe('ko', () => {
  test.use({ language: 'ko' });

  test('a replaced note is shown, and can be restored', async ({ app, page, device, account }) => {
    const { t } = formatFor('ko');
    const { id } = await account.seedPlan({ codes: FIVE });
    const [process] = await account.processes(id);
    const processPath = `/plans/${id}/processes/${process.id}`;
    await device.signIn({ path: `/plan/${id}/process/${process.id}` });
    const notes = app.field(t('sync.field.notes'));
    await expect(notes).toBeVisible();
    await device.goOffline();
    await notes.fill('오전 8시에 도착');
    await notes.blur();
    await account.request('PATCH', processPath, { notes: '현관 비밀번호는 문자로' });
    await device.goOnline();

    await app.button(t('sync.attention', { count: 1 })).click();
    await expect(app.sheet).toContainText('현관 비밀번호는 문자로');
    await expectAccessible(page);
    await screenshot(page, 'sync-replaced-ko');
    await app.sheetButton(t('sync.answer.keepNew')).click();
    await expect(app.text(t('sync.confirm.replaced'))).toBeVisible();
    await app.sheetButton(t('common.cancel')).click();
    await app.sheetButton(t('sync.answer.restore')).click();
    await app.sheetButton(t('common.done')).click();
    await expect(notes).toHaveValue('현관 비밀번호는 문자로');
    await expect
      .poll(async () => (await account.processes(id))[0].notes)
      .toBe('현관 비밀번호는 문자로');
  });
});
