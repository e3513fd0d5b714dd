import { randomUUID } from 'node:crypto';
import { catalogue, editSchedule, publicHolidays, workCalendar } from '@chagok/scheduler';
import {
  expect,
  expectAccessible,
  test,
  type Account,
  type Device,
  type PlanSeed,
} from './support';
import { BarsChart, DAY_WIDTH } from './support/BarsChart';
import { doubleText } from './support/inspectScreen';

const codes = ['demolition', 'waterproofing', 'tiling', 'wallpaper', 'flooring', 'kitchen'];
const allCodes = catalogue.map(({ code }) => code);

async function openBars(device: Device, account: Account, seed: PlanSeed = {}, touch = false) {
  const plan = await account.seedPlan({ codes, ...seed });
  await device.signIn({ path: `/plan/${plan.id}/schedule` });
  return { plan, chart: await new BarsChart(device.page).open({ touch }) };
}

test('bars are as long as their dates, and a tap opens the process', async ({
  page,
  device,
  account,
}) => {
  const { plan, chart } = await openBars(device, account);
  const [demolition, tiling] = [await chart.box(1), await chart.box(3)];
  expect([demolition.width, tiling.width, tiling.x - demolition.x]).toEqual(
    [2, 4, 8].map((days) => days * DAY_WIDTH),
  );
  await expectAccessible(page);

  await page.mouse.click(tiling.x + 10, tiling.y + 8);
  await expect(page).toHaveURL(new RegExp(plan.processIds.tiling));
});

for (const touch of [false, true]) {
  test.describe(touch ? 'with a finger' : 'with a mouse', () => {
    test.use({ hasTouch: touch });

    test('a drag moves the followers live, and pins as one undo step', async ({
      page,
      device,
      account,
    }) => {
      const { chart } = await openBars(device, account, {}, touch);
      const [first, follower] = [await chart.box(1), await chart.box(3)];
      await chart.hold(2);
      await chart.moveDays(6);
      await expect(chart.readout).toContainText('Tue 4 May · Waterproofing');
      expect((await chart.box(3)).x - follower.x).toBe(3 * DAY_WIDTH);
      expect(await chart.box(1)).toEqual(first);

      await chart.release();
      await expect(chart.row('Waterproofing')).toHaveAccessibleName(
        /^Waterproofing, Tue 4 May, .*Pinned.*Saved as Wed 28 Apr/,
      );
      expect((await page.getByTestId('saved-bar-3').boundingBox())?.x).toBe(follower.x);
      await expectAccessible(page);

      await page.getByRole('button', { name: 'Undo' }).click();
      await expect(chart.row('Waterproofing')).toHaveAccessibleName(/^Waterproofing, Wed 28 Apr/);
      await expect(page.getByTestId('saved-bar-3')).toBeHidden();
    });

    test('a risk shows before release, and a drag back changes nothing', async ({
      page,
      device,
      account,
    }) => {
      const { chart } = await openBars(device, account, {}, touch);
      await chart.hold(3);
      await chart.moveDays(-4);
      await expect(chart.readout).toContainText(
        /Tiling needs the waterproofing to cure.*1 day early/,
      );
      await chart.moveDays(4);
      await expect(chart.readout).not.toContainText('needs');
      await chart.release();
      await expect(chart.row('Tiling')).not.toHaveAccessibleName(/Pinned/);
      await expect(page).toHaveURL(/schedule$/);
    });

    test('it scrolls at the edge, and the bar lands under the finger', async ({
      device,
      account,
    }) => {
      const { chart } = await openBars(device, account, {}, touch);
      const scrolled = await chart.scrollLeft();
      await chart.hold(3);
      await chart.moveTo({ x: 386 });
      // Further than the chart reached when the drag began.
      await expect
        .poll(() => chart.scrollLeft(), { timeout: 30_000 })
        .toBeGreaterThan(scrolled + 30 * DAY_WIDTH);
      await chart.moveTo({ x: 200 });
      await chart.box(3);
      await chart.release();
      await expect(chart.row('Tiling')).toHaveAccessibleName(/Pinned/);
      expect(Math.abs((await chart.box(3)).x + DAY_WIDTH / 2 - 200)).toBeLessThanOrEqual(
        DAY_WIDTH / 2,
      );
    });
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a plain swipe on a bar scrolls, under names that stay', async ({
    page,
    device,
    account,
  }) => {
    const { chart } = await openBars(device, account, {}, true);
    const name = page.getByText('Tiling', { exact: true }).filter({ visible: true });
    const [before, scrolled] = [await name.boundingBox(), await chart.scrollLeft()];
    await chart.swipe(3, -150);
    await expect.poll(() => chart.scrollLeft()).toBeGreaterThan(scrolled + 100);
    expect(await name.boundingBox()).toEqual(before);
    await expect(chart.row('Tiling')).not.toHaveAccessibleName(/Pinned/);
  });

  test('a drag that the system interrupts pins nothing', async ({ device, account }) => {
    const { chart } = await openBars(device, account, {}, true);
    const before = await chart.box(3);
    await chart.hold(3);
    await chart.moveDays(2);
    await chart.release('touchCancel');
    expect(await chart.box(3)).toEqual(before);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a bar dragged over the clock change lands on the day under the finger', async ({
    device,
    account,
  }) => {
    const { chart } = await openBars(device, account, { startDate: '2027-11-05' });
    await chart.hold(1);
    await chart.moveDays(2);
    await expect(chart.readout).toContainText('Sun 7 Nov');
    await chart.moveDays(1);
    await chart.release();
    await expect(chart.row('Demolition')).toHaveAccessibleName(
      /^Demolition, Mon 8 Nov – Tue 9 Nov/,
    );
  });
});

test('done work is not dragged', async ({ device, account }) => {
  const { chart } = await openBars(device, account, {
    details: { waterproofing: { status: 'done' } },
  });
  const before = await chart.box(2);
  await chart.hold(2);
  await chart.moveDays(3);
  await expect(chart.readout).toContainText('Finished work stays where it is');
  await chart.release();
  expect(await chart.box(2)).toEqual(before);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`bars ${reducedMotion === 'reduce' ? 'jump under reduced motion' : 'glide to new dates'}`, async ({
    page,
    device,
    account,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const { chart } = await openBars(device, account);
    const follower = page.getByTestId('bar-3');
    await follower.evaluate((bar) =>
      addEventListener(
        'transitionrun',
        ({ target }) => target === bar && bar.setAttribute('data-glided', ''),
        { capture: true },
      ),
    );
    await chart.hold(2);
    await chart.moveDays(6);
    await chart.release();
    await chart.box(3);
    expect(await follower.evaluate((bar) => bar.hasAttribute('data-glided'))).toBe(
      reducedMotion !== 'reduce',
    );
  });
}

test('scrolling down keeps the dates in view and follows the bars', async ({
  page,
  device,
  account,
}) => {
  await openBars(device, account, { codes: allCodes });
  await expect(page.getByRole('button', { name: /^Scroll to/ }).first()).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByTestId('bar-21')).toBeInViewport();
  await expect(page.getByRole('heading', { name: /Ju[nl].* 2027/ })).toBeInViewport();
});

test('28 processes, one of 60 days, fit the width in rows that a thumb can tap', async ({
  page,
  device,
  account,
}) => {
  const { chart } = await openBars(device, account, {
    codes: allCodes,
    workDays: { carpentry: 60 },
    moveInDate: '2027-11-01',
  });
  await page.getByRole('button', { name: /^Fit/ }).click();
  for (const number of [1, 12, 28]) {
    const { x, width } = await page.getByTestId(`bar-${number}`).boundingBox();
    expect(x >= 0 && x + width <= 390).toBe(true);
  }
  expect((await chart.row('Carpentry').boundingBox()).height).toBeGreaterThanOrEqual(44);
  await expect(page.getByText('Move-in', { exact: true })).toBeInViewport();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Zoom/ }).click();
  await expect(page.getByTestId('bar-1')).toBeInViewport();
  expect((await chart.box(1)).width).toBe(2 * DAY_WIDTH);
});

test('a pin decades away is one tap away, and the days between are not drawn', async ({
  page,
  device,
  account,
}) => {
  await openBars(device, account, { pins: { kitchen: '2090-06-12' } });
  await page.getByRole('button', { name: 'Scroll to Mon 12 Jun 2090' }).click();
  await expect(page.getByTestId('bar-6')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Jun 2090' })).toBeVisible();
  expect(await page.locator('*').count()).toBeLessThan(600);

  await page.getByRole('button', { name: 'Today' }).click();
  await expect(page.getByRole('heading', { name: 'Jan 2027' })).toBeVisible();
  await page.getByRole('button', { name: /^Fit/ }).click();
  for (const number of [1, 6]) await expect(page.getByTestId(`bar-${number}`)).toBeInViewport();
});

test('one process, and a hundred, can be dragged and reached', async ({
  page,
  device,
  account,
}) => {
  const { plan, chart } = await openBars(device, account, { codes: ['demolition'] });
  await chart.hold(1);
  await chart.release();

  const own = Array.from(
    { length: 99 },
    (_, index) =>
      ({
        type: 'add',
        id: randomUUID(),
        code: 'own',
        name: `Job ${99 - index}`,
        workDays: 1,
        afterId: plan.processIds.demolition,
      }) as const,
  );
  const schedule = editSchedule(plan, own, workCalendar(publicHolidays.map(({ date }) => date)));
  await account.request('PUT', `/plans/${plan.id}/processes`, {
    ...schedule,
    baseRevision: plan.revision,
    revision: randomUUID(),
    status: 'saved',
  });
  await device.foreground();
  await expect(chart.row('Job 99')).toBeAttached();

  await chart.hold(2);
  await chart.moveDays(1);
  await chart.release();
  await expect(chart.row('Job 99')).toHaveAccessibleName(/Saved as/);
  await chart.row('Job 99').press('Enter');
  await expect(page).toHaveURL(/process/);
});

test('dates stay over their bars after a far earlier pin is made in Process Detail', async ({
  page,
  device,
  account,
}) => {
  const { chart } = await openBars(device, account);
  await chart.row('Demolition').press('Enter');
  await page.locator('input[type=date]').fill('2026-09-14');
  await page.getByRole('button', { name: 'Back to schedule' }).click();

  await expect(chart.row('Demolition')).toHaveAccessibleName(/^Demolition, Mon 14 Sep/);
  await expect(page.getByTestId('bar-1')).toBeInViewport();
  await expect
    .poll(async () => (await page.getByText(/^Mo\s14$/).boundingBox())?.x)
    .toBe((await chart.box(1)).x);
});

test('rows and days grow with text at 200%', async ({ page, device, account }) => {
  const { chart } = await openBars(device, account);
  await doubleText(page);
  await expect.poll(async () => (await chart.box(1)).width).toBe(2 * 2 * DAY_WIDTH);
  const name = (await page
    .getByText('Demolition', { exact: true })
    .filter({ visible: true })
    .boundingBox())!;
  expect(name.y + name.height).toBeLessThanOrEqual((await chart.box(1)).y);
});
