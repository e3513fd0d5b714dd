import { Client } from '@chagok/backend/testing';
import { openPlan } from './support/signedIn';

test('typed text is stored on leaving the app, and a stored field follows another device', async () => {
  const { phone, account, plan, app } = await openPlan();
  const stored = async () => (await account.processes(plan.id))[0];
  await app.press(/ · \d work days?$/);
  const notes = await app.field('Notes');
  // Otherwise iOS leaves it under the keyboard.
  expect(notes.props.scrollEnabled).toBe(false);

  app.fireEvent.changeText(notes, 'Grout in grey');
  app.pauseTimers();
  phone.system.emit('appState', 'background');
  await app.waitFor(async () => expect((await stored()).notes).toBe('Grout in grey'));

  app.fireEvent.changeText(await app.field('Estimated cost'), '3500000');
  await app.waitFor(async () => expect((await stored()).estimateKrw).toBe(3_500_000));
  await account.request('PATCH', `/plans/${plan.id}/processes/${plan.processIds.tiling}`, {
    estimateKrw: 4_200_000,
  });
  phone.leaveAndReturn();
  await app.screen.findByDisplayValue('4,200,000');
  await app.fill('Contact name', 'Mr Kim');
  await app.press('Back to schedule');
  await app.waitFor(async () =>
    expect(await stored()).toMatchObject({
      notes: 'Grout in grey',
      contactName: 'Mr Kim',
      estimateKrw: 4_200_000,
    }),
  );
});

test('stacked sheets share one window, and a double tap stops at the first control', async () => {
  const { phone, app } = await openPlan();
  const { Modal } = require('react-native');
  const windows = () => app.screen.UNSAFE_queryAllByType(Modal);
  const question = () => app.screen.queryByText('Discard your changes?');
  await app.press('Defects', 'tab');
  await app.press('Add defect');
  phone.photos.chosenCount = 3;
  await app.press('Choose photos');
  await app.screen.findByText('Photos (3 of 10)');

  await app.touch('Remove photo 1', { at: 1000 });
  await app.touch('Remove photo 1', { at: 1250 });
  expect(app.screen.getByText('Photos (2 of 10)')).toBeOnTheScreen();
  await app.touch('Remove photo 1', { at: 1500 });
  expect(app.screen.getByText('Photos (1 of 10)')).toBeOnTheScreen();
  await app.press('Undo: Photo removed');
  expect(app.screen.getByText('Photos (2 of 10)')).toBeOnTheScreen();

  await app.touch('Close', { at: 3000 });
  await app.touch('Discard', { at: 3200 });
  expect(question()).toBeOnTheScreen();
  expect(windows()).toHaveLength(1);
  // Android's Back.
  app.fireEvent(windows()[0], 'requestClose');
  expect(question()).toBeNull();

  await app.press('Close');
  await app.press('Discard');
  expect(windows()).toEqual([]);
  await app.waitFor(() =>
    expect(phone.disk.files()).not.toContainEqual(expect.stringMatching(/document/)),
  );
});

test('a half-written defect opens again after the session ends and the user signs in', async () => {
  const { phone, account, plan, app } = await openPlan();
  await app.press('Defects', 'tab');
  await app.press('Add defect');
  await app.press('Take photo');
  await app.screen.findByText('Photos (1 of 10)');
  await app.fill('Location', 'Behind the door');

  const { token } = JSON.parse(phone.keychain.get('session')!);
  await new Client(phone.backend.url, token).call('DELETE', '/auth/session');
  phone.leaveAndReturn();
  await app.signIn();
  await app.screen.findByDisplayValue('Behind the door');
  await app.press('Save');
  await app.waitFor(async () => {
    const [{ location, photoPaths }] = await account.defects(plan.id);
    expect(location).toBe('Behind the door');
    await account.request('HEAD', photoPaths[0]);
  });
});
