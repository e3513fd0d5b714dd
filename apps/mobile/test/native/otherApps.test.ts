import dayjs from 'dayjs';
import { newPhone, type Phone } from './support/Phone';

const day = (instant: string) => dayjs(instant).format('MM-DD');
const eventsOn = ({ calendar }: Phone) =>
  calendar.events.map(({ title, startDate, endDate }) => [title, day(startDate), day(endDate)]);

test('a crew is dialled, the schedule reaches the calendar, and signing out leaves no export', async () => {
  const phone = await newPhone();
  const account = await phone.backend.account();
  await account.seedPlan({
    codes: ['tiling'],
    startDate: '2027-03-11',
    workDays: { tiling: 3 },
    details: { tiling: { contactPhone: '010 1234 5678' } },
  });
  const dentist = { startDate: '2027-03-12T01:00:00.000Z', endDate: '2027-03-12T02:00:00.000Z' };
  phone.calendar.events.push({ id: 'own', calendarId: 'home', title: 'Dentist', ...dentist });
  phone.disk.writeToCache('chagok-2027-01-11.ics', new Uint8Array(1));
  phone.disk.writeToCache('ImagePicker/original.jpg', new Uint8Array(1));
  const app = phone.launch();
  await app.signIn();
  await app.press(/^Our flat/);

  await app.press(/ · \d work days?$/);
  await app.press(/^Call/);
  expect(phone.openedUrls).toEqual([expect.stringMatching(/^tel:(0|\+82)1012345678$/)]);
  await app.press('Back to schedule');

  await app.press('Share schedule');
  await app.press('Text', 'tab');
  phone.calendar.allowsAccess = false;
  await app.press('Add to my calendar');
  await app.screen.findByText(phone.isIos ? /Calendar access is off/ : /No calendar app/);
  phone.calendar.allowsAccess = true;
  await app.press('Add to my calendar');
  await app.press('Add to my calendar');
  if (phone.isIos) {
    await app.screen.findByText('Your calendar now has the saved dates');
    expect(eventsOn(phone)).toEqual([
      ['Dentist', '03-12', '03-12'],
      ['Tiling · Our flat', '03-11', '03-12'],
      ['Tiling · Our flat', '03-15', '03-15'],
    ]);
  } else {
    expect(phone.calendar.importedFiles[0]).toContain('DTSTART;VALUE=DATE:20270311');
  }
  await app.press('Export calendar file (.ics)');
  await app.waitFor(() => expect(phone.sharedFiles).toEqual([expect.stringMatching(/\.ics$/)]));

  await app.press('Close');
  await app.press('Back');
  await app.press('Settings');
  await app.press('Sign out');
  await app.waitFor(() => expect(phone.disk.files()).toEqual([]));
});
