import { newPhone, type Phone } from './support/Phone';
import type { RunningApp } from './support/RunningApp';

async function chooseDate(app: RunningApp, phone: Phone, field: string, date: string) {
  await app.press(field);
  await app.pickDate(date);
  if (phone.isIos) await app.press('Use this date');
}

async function savedDates(phone: Phone) {
  const account = await phone.backend.account();
  const [plan] = await account.plans();
  const processes = await account.processes(plan.id);
  return {
    status: plan.status,
    dates: processes.map(({ code, start, pinnedStart }) => [code, start, pinnedStart]),
  };
}

test('sign in, create, pick, arrange, pin, read the warning, correct it and save', async () => {
  const phone = await newPhone();
  const app = phone.launch();
  await app.signIn();
  expect(await app.screen.findByText('No plans yet')).toBeOnTheScreen();

  await app.press('Create');
  await app.fill('Name', 'Our flat');
  await chooseDate(app, phone, 'Start date', '2027-03-08');
  await app.fill('Total budget', '1000만');
  await app.fill('Area', '84');
  await app.press('Save');

  for (const name of [/^Flooring/, /^Demolition/, /^Wallpaper\b(?! and floor)/])
    await app.press(name, 'checkbox');
  await app.press('Arrange');
  expect(await app.screen.findByText(/paste.*from Sat 13 Mar/)).toBeOnTheScreen();

  await app.press('Flooring');
  phone.haptics.length = 0;
  await chooseDate(app, phone, 'Pinned start date', '2027-03-12');
  expect(await app.screen.findByText(/You pinned it to Fri 12 Mar/)).toBeOnTheScreen();
  expect(phone.haptics).toHaveLength(1);
  await app.press('Back to schedule');

  await app.press('Save');
  await app.screen.findByRole('button', { name: 'Save anyway' });
  expect(
    app.screen.getAllByText(
      /Flooring needs the wallpaper paste to dry for 2 days; it starts 1 day early/,
    ),
  ).not.toEqual([]);
  await app.press('Fix');
  await app.press(/earliest safe day, Mon 15 Mar/);
  await app.press('Back to schedule');
  await app.press('Save');
  expect(await app.screen.findByText('These dates are saved.')).toBeOnTheScreen();

  await app.waitFor(async () =>
    expect(await savedDates(phone)).toEqual({
      status: 'saved',
      dates: [
        ['demolition', '2027-03-08', null],
        ['wallpaper', '2027-03-10', null],
        ['flooring', '2027-03-15', '2027-03-15'],
      ],
    }),
  );
});

test('a pin saved with no signal outlives a restart, and is sent on reconnecting', async () => {
  const phone = await newPhone();
  await (
    await phone.backend.account()
  ).seedPlan({ startDate: '2027-03-08', codes: ['demolition'] });
  let app = phone.launch();
  await app.signIn();
  await app.press(/^Our flat/);

  phone.setConnected(false);
  await app.press(/ · \d work days?$/);
  await chooseDate(app, phone, 'Pinned start date', '2027-03-15');
  await app.press('Back to schedule');
  await app.press('Save');
  await app.screen.findByText('These dates are saved.', { includeHiddenElements: true });

  app = phone.launch();
  expect(await app.screen.findByText(/15 Mar/)).toBeOnTheScreen();
  expect((await savedDates(phone)).dates).toEqual([['demolition', '2027-03-08', null]]);

  phone.setConnected(true);
  await app.waitFor(async () =>
    expect((await savedDates(phone)).dates).toEqual([['demolition', '2027-03-15', '2027-03-15']]),
  );
});

test.each(['cancel', 'close'] as const)(
  'sign-in ends quietly on %s, and works the next time',
  async (action) => {
    const phone = await newPhone({ language: 'ko' });
    const app = phone.launch();
    phone.browser.action = action;
    await app.press('카카오 로그인');
    await app.waitFor(() => expect(phone.browser.visits).toBe(1));
    await app.screen.findByRole('button', { name: '카카오 로그인', disabled: false });
    expect(app.screen.queryByRole('alert')).toBeNull();
    expect(phone.keychain.has('session')).toBe(false);

    phone.browser.action = 'signIn';
    await app.signIn();
    expect(await app.screen.findByRole('button', { name: '설정' })).toBeOnTheScreen();
  },
);
