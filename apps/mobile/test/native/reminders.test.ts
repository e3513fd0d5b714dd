import { randomUUID } from 'node:crypto';
import { addDays, catalogue } from '@chagok/scheduler';
import dayjs from 'dayjs';
import { newPhone, type Phone } from './support/Phone';

const TILING = { startDate: '2027-03-09', codes: ['tiling'] };
const TILING_TIMES = ['03-08 20:00', '03-09 08:00'];

const allTimes = (phone: Phone) =>
  phone.notifications.pending.map(({ date }) => dayjs(date).format('MM-DD HH:mm'));

/** Things to do come at 09:00. */
const times = (phone: Phone) => allTimes(phone).filter((time) => !time.endsWith('09:00'));

async function openSettings(phone: Phone) {
  const app = phone.launch();
  await app.signIn();
  await app.press('Settings');
  await app.screen.findByRole('switch', { name: /Notifications/ });
  return {
    app,
    isOn: () => app.screen.queryByRole('switch', { checked: true }) !== null,
    toggle: () => app.press(/Notifications/, 'switch'),
    expectTimes: (expected: string[]) => app.waitFor(() => expect(times(phone)).toEqual(expected)),
  };
}

async function phoneWithPlan(now?: string) {
  const phone = await newPhone({ now });
  const account = await phone.backend.account();
  return { phone, account, plan: await account.seedPlan(TILING) };
}

test('acceptance 10: permission is asked only when notifications are turned on', async () => {
  const { phone, account } = await phoneWithPlan();
  const { app, isOn, toggle, expectTimes } = await openSettings(phone);
  expect(phone.notifications.promptCount).toBe(0);
  expect(isOn()).toBe(false);
  expect(app.screen.queryByText('Enable in system settings')).toBeNull();

  await toggle();
  await expectTimes(TILING_TIMES);
  expect(phone.notifications.promptCount).toBe(1);
  await app.waitFor(() => expect(allTimes(phone)).toContain('03-02 09:00'));
  expect(phone.notifications.shownAtOnce).toEqual([]);
  expect(isOn()).toBe(true);
  await app.waitFor(async () =>
    expect(await account.request('GET', '/me')).toMatchObject({ notificationsOn: true }),
  );

  await toggle();
  await expectTimes([]);
});

test('a refusal offers the system settings, and allowing it there turns reminders on', async () => {
  const { phone } = await phoneWithPlan();
  phone.notifications.answerPrompt = () => false;
  const { app, isOn, toggle, expectTimes } = await openSettings(phone);
  await toggle();
  await app.press('Enable in system settings');
  expect(phone.openedUrls).toEqual(['app-settings:']);
  expect(isOn()).toBe(false);

  phone.notifications.permission = 'granted';
  phone.leaveAndReturn();
  await expectTimes(TILING_TIMES);
  expect(isOn()).toBe(true);
});

test('the toggle is off, with no prompt, on a second phone that was never asked', async () => {
  const { phone, account } = await phoneWithPlan();
  await account.request('PATCH', '/me', { notificationsOn: true });
  const { isOn } = await openSettings(phone);
  expect(isOn()).toBe(false);
  expect(phone.notifications.promptCount).toBe(0);
});

test('a reminder whose time passes during the prompt is skipped', async () => {
  const { phone } = await phoneWithPlan('2027-03-08T19:00:00+09:00');
  const { app, toggle, expectTimes } = await openSettings(phone);
  phone.notifications.answerPrompt = () => {
    phone.setNow('2027-03-08T20:00:05+09:00');
    return true;
  };
  phone.setNow('2027-03-08T19:59:59+09:00');
  await toggle();
  await expectTimes(['03-09 08:00']);
  expect(app.screen.queryByText(/could not be updated/)).toBeNull();
});

test('reminders follow a save and a delete made on another device', async () => {
  const { phone, account, plan } = await phoneWithPlan();
  const { toggle, expectTimes } = await openSettings(phone);
  await toggle();
  await expectTimes(TILING_TIMES);

  const processes = plan.processes.map((process) => ({
    ...process,
    ...Object.fromEntries(
      ['start', 'end', 'waitUntil'].map((key) => [key, addDays(process[key], 7)]),
    ),
  }));
  await account.request('PUT', `/plans/${plan.id}/processes`, {
    ...plan,
    startDate: '2027-03-16',
    processes,
    baseRevision: plan.revision,
    revision: randomUUID(),
  });
  phone.leaveAndReturn();
  await expectTimes(['03-15 20:00', '03-16 08:00']);

  await account.request('DELETE', `/plans/${plan.id}`);
  phone.leaveAndReturn();
  await expectTimes([]);
});

test('reminders outlive the app, and are cancelled by signing out', async () => {
  const { phone } = await phoneWithPlan();
  const { toggle, expectTimes } = await openSettings(phone);
  await toggle();
  await expectTimes(TILING_TIMES);

  phone.kill();
  // Lets anything that the ending app began run to its end.
  await new Promise((resolve) => setImmediate(resolve));
  expect(times(phone)).toEqual(TILING_TIMES);

  const app = phone.launch();
  await app.press('Settings');
  await app.press('Sign out');
  await app.waitFor(() => expect(allTimes(phone)).toEqual([]));
});

test('of two plans of 28 processes the soonest are set, and the rest follow as the app is opened', async () => {
  const phone = await newPhone();
  const account = await phone.backend.account();
  const codes = catalogue.slice(0, 28).map(({ code }) => code);
  const plans = [
    await account.seedPlan({ codes }),
    await account.seedPlan({ codes, startDate: '2027-05-10' }),
  ];
  const all = plans
    .flatMap(({ processes }) =>
      processes.flatMap(({ start }) => [`${addDays(start, -1)} 20:00`, `${start} 08:00`]),
    )
    .map((time) => time.slice(5))
    .sort();
  expect(all).toHaveLength(112);

  const { toggle, expectTimes } = await openSettings(phone);
  await toggle();
  await expectTimes(all.slice(0, 60));

  const later = all[59].slice(0, 5);
  phone.setNow(`2027-${later}T23:00:00+09:00`);
  phone.leaveAndReturn();
  await expectTimes(all.filter((time) => time > `${later} 23:00`));
});
