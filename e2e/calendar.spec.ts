import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  test,
  type Account,
  type Device,
  type PlanSeed,
} from './support';
import { inspectScreen } from './support/inspectScreen';

const codes = ['demolition', 'waterproofing', 'tiling', 'wallpaper', 'flooring', 'kitchen'];

async function openCalendar(device: Device, account: Account, seed: PlanSeed = {}) {
  const plan = await account.seedPlan({ codes, ...seed });
  await device.signIn({ path: `/plan/${plan.id}/schedule` });
  await device.page.getByRole('tab', { name: /Calendar|달력/ }).click();
  return plan;
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const month = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test("it opens on the plan's month, and a day leads through its tasks to the process", async ({
  page,
  device,
  account,
}) => {
  const plan = await openCalendar(device, account);
  await expect(month(page, 'April 2027')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Tuesday 27 April 2027, Demolition, Last day to order for Tiling/).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Day 2 of 2')).toBeVisible();
  await expect(sheet.getByText('Haul away the debris')).toBeVisible();
  await expect(sheet.getByText('Shut off water, gas and power')).toBeHidden();
  await expect(sheet.getByText('Fitted from Tue 4 May')).toBeVisible();
  await expectAccessible(page);

  await sheet.getByRole('button', { name: /Demolition/ }).click();
  await expect(page).toHaveURL(new RegExp(plan.processIds.demolition));
  await expect(sheet).toBeHidden();
});

test('holidays, custom off days, waits and move-in are named', async ({
  page,
  device,
  account,
}) => {
  await account.request('POST', '/me/off-days', {
    id: randomUUID(),
    date: '2027-05-20',
    label: 'Lift check',
  });
  await openCalendar(device, account, { moveInDate: '2027-05-28' });
  await button(page, 'Next month').click();

  await expect(button(page, "Wednesday 5 May 2027, Children's Day")).toContainText(
    "Children's Day",
  );
  await expect(button(page, 'Thursday 20 May 2027, Lift check')).toContainText('Lift check');
  await expect(button(page, 'Friday 28 May 2027, Move-in')).toContainText('Move-in');
  await button(page, 'Saturday 8 May 2027, Weekend, Wait after Tiling').click();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /Tiling.*Mon 10 May/ }),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('on 31 March, just after midnight', () => {
  test.use({ now: '2027-03-31T00:30:00+09:00' });

  test('paging never sticks, and there is always a way back', async ({ page, device, account }) => {
    await openCalendar(device, account);
    await button(page, 'Today').click();
    await expect(button(page, 'Wednesday 31 March 2027, Today')).toBeVisible();

    await button(page, 'Previous month').click();
    await expect(month(page, 'February 2027')).toBeVisible();
    await expect(button(page, /day \d+ February 2027/)).toHaveCount(28);
    await expect(page.getByText('No work this month')).toBeVisible();

    await button(page, 'Go to April 2027').click();
    await expect(month(page, 'April 2027')).toBeVisible();
  });
});

test.describe('in Korean, 320 wide, part-way through the work', () => {
  test.use({
    language: 'ko',
    now: '2027-05-06T09:00:00+09:00',
    viewport: { width: 320, height: 640 },
  });

  test('it opens on today, with thumb-sized days', async ({ page, device, account }) => {
    await openCalendar(device, account);
    const today = button(page, '2027년 5월 6일 목요일, 오늘, 타일');
    await expect(today).toBeVisible();
    await inspectScreen(page, 'calendar-ko-320');

    await today.press('Enter');
    await expect(page.getByRole('dialog').getByText('3일 중 2일째')).toBeVisible();
    await inspectScreen(page, 'calendar-day-ko-320-large', { largeText: true });
  });
});
