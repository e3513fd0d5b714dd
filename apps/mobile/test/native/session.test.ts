import fs from 'node:fs';
import path from 'node:path';
import { Client, passLocalPage } from '@chagok/backend/testing';
import { newPhone, type Phone } from './support/Phone';
import { signedInPhone } from './support/signedIn';

const SIGN_IN = 'Login with Kakao';

/** Adds an expense with no signal. */
async function withWaitingEdit() {
  const { phone, account, plan } = await signedInPhone();
  phone.setConnected(false);
  const app = phone.launch(`/plan/${plan.id}/budget`);
  await app.press('Add expense');
  await app.fill('Amount', '8,000');
  await app.press('Save');
  await app.screen.findByRole('button', { name: 'Offline · 1 edit waiting' });
  return { phone, account, plan, app };
}

function isOnDisk({ sqlite }: Phone, text: string) {
  return fs.readFileSync(path.join(sqlite.directory, 'chagok.db')).includes(text);
}

const tokenOn = (phone: Phone) => JSON.parse(phone.keychain.get('session')!).token;

test('sign-in finishes when the app was ended while the browser was open', async () => {
  const phone = await newPhone();
  const visit = jest.spyOn(phone.browser, 'visit').mockReturnValue(new Promise(() => {}));
  const first = phone.launch();
  await first.press(SIGN_IN);
  await first.waitFor(() => expect(phone.keychain.has('signInAttempt')).toBe(true));

  const returned = await passLocalPage(phone.backend.url, visit.mock.calls[0][0], 'Homeowner');
  const app = phone.launch(returned.replace('chagok:/', ''));
  expect(await app.screen.findByText('No plans yet')).toBeOnTheScreen();
});

test('a new install is signed out, although the keychain outlived the old one', async () => {
  const { phone } = await signedInPhone();
  for (const key of Object.keys(phone.asyncStorage)) delete phone.asyncStorage[key];
  await phone.launch().screen.findByRole('button', { name: SIGN_IN });
  expect(phone.keychain.size).toBe(0);
});

test('a returning user makes one small request, to the backend alone', async () => {
  const { phone } = await signedInPhone();
  phone.network.requests.length = 0;
  const app = phone.launch();
  await app.screen.findByText('Our flat');
  await app.waitFor(() => expect(phone.network.requests).toEqual(['GET /changes']));
});

test('pulling down brings another device’s edit', async () => {
  const { account, plan, app } = await signedInPhone();
  await account.request('PATCH', `/plans/${plan.id}`, { name: 'Renamed' });
  app.fireEvent(app.screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');
  expect(await app.screen.findByText('Renamed')).toBeOnTheScreen();
});

test('on a full disk an edit shows an error, and keeps what was typed', async () => {
  const { phone, account, plan } = await signedInPhone();
  const app = phone.launch(`/plan/${plan.id}/budget`);
  await app.press('Add expense');
  await app.fill('Amount', '8,000');
  phone.sqlite.isFull = true;
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await app.press('Save');
  expect(await app.screen.findByText(/^Not saved/, { includeHiddenElements: true })).toBeTruthy();
  expect(await account.expenses(plan.id)).toEqual([]);
  warn.mockRestore();

  phone.sqlite.isFull = false;
  await app.press('Save');
  await app.waitFor(async () =>
    expect(await account.expenses(plan.id)).toMatchObject([{ amountKrw: 8000 }]),
  );
});

test('a 401 signs out, and the waiting edit is sent after the next sign-in', async () => {
  const { phone, account, plan, app } = await withWaitingEdit();
  await new Client(phone.backend.url, tokenOn(phone)).call('DELETE', '/auth/session');
  phone.setConnected(true);
  await app.screen.findByText(/^You were signed out/);
  await app.signIn();
  await app.waitFor(async () => expect(await account.expenses(plan.id)).toHaveLength(1));
});

test('a sign-out made offline clears the plans, and revokes the token at the next start', async () => {
  const { phone, app } = await signedInPhone();
  const token = tokenOn(phone);
  phone.setConnected(false);
  await app.press('Settings');
  await app.press('Sign out');
  await app.waitFor(() => expect([...phone.keychain.keys()]).toEqual(['tokensToRevoke']));
  expect(isOnDisk(phone, 'Our flat')).toBe(false);

  phone.setConnected(true);
  await phone.launch().waitFor(() => expect(phone.keychain.size).toBe(0));
  expect((await new Client(phone.backend.url, token).call('GET', '/me')).status).toBe(401);
});

test('a deletion on another device erases this one’s copy, unsent edits included', async () => {
  const { phone, account, app } = await withWaitingEdit();
  await account.request('DELETE', '/me');
  phone.setConnected(true);
  await app.screen.findByText('Your account and its data were deleted.');
  await app.waitFor(() => expect(phone.keychain.size).toBe(0));
  expect(isOnDisk(phone, account.session.user.id)).toBe(false);
});

test('a queue that comes back with a phone’s backup is shown, and sent only when asked', async () => {
  const { phone, account, plan } = await withWaitingEdit();
  // iOS restores the database, and leaves AsyncStorage out of its backups.
  for (const key of Object.keys(phone.asyncStorage)) delete phone.asyncStorage[key];
  const app = phone.launch();
  phone.setConnected(true);
  await app.signIn();
  await app.press('1 edit needs attention');
  await app.screen.findByText(/Amount: ₩8,000/);
  expect(await account.expenses(plan.id)).toEqual([]);
  await app.press('Send again');
  await app.waitFor(async () => expect(await account.expenses(plan.id)).toHaveLength(1));
});

test('a deletion whose reply never came is finished at the next start', async () => {
  const { phone, account, app } = await signedInPhone();
  const replies = jest.spyOn(phone.system, 'emit').mockReturnValue(false);
  await app.press('Settings');
  await app.press('Delete my account and data');
  await app.fill('Type DELETE to confirm', 'DELETE');
  await app.press('Delete for good');
  await app.waitFor(() => expect(account.plans()).rejects.toThrow('401'));
  expect(isOnDisk(phone, account.session.user.id)).toBe(true);

  replies.mockRestore();
  const restarted = phone.launch();
  await restarted.screen.findByText('Your account and its data were deleted.');
  await restarted.waitFor(() => expect(phone.keychain.size).toBe(0));
  expect(isOnDisk(phone, account.session.user.id)).toBe(false);
});
