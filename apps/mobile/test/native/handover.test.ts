import { openPlan } from './support/signedIn';

test('the schedule is shared as an image and as text, and the notice is printed, offline', async () => {
  const { phone, app } = await openPlan({ codes: ['carpentry'], startDate: '2027-09-13' });
  await app.press('Share schedule');
  phone.setConnected(false);

  await app.press('Share image');
  await app.waitFor(() => expect(phone.sharedFiles).toEqual([expect.stringMatching(/\.png$/)]));
  expect(Buffer.from(phone.disk.read(phone.sharedFiles[0])).toString('ascii', 1, 4)).toBe('PNG');

  await app.press('Notice', 'tab');
  await app.press('Print on A4');
  await app.waitFor(() => expect(phone.printed).toEqual([expect.stringContaining('loudest days')]));

  await app.press('Text', 'tab');
  await app.press('Share as text');
  expect(phone.sharedTexts).toEqual([
    expect.stringContaining('Carpentry: Mon 13 Sep, Fri 17 Sep, Mon 20 Sep'),
  ]);
});
