import { newPhone } from './support/Phone';

// Gesture Handler's test tools load the testing library's entry, which would add hooks mid-test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const DAY_WIDTH = 20;
const ROW_HEIGHT = 47;

async function openSchedule() {
  const phone = await newPhone();
  await phone.launch().signIn();
  const account = await phone.backend.account();
  const plan = await account.seedPlan({ codes: ['demolition', 'waterproofing', 'tiling'] });
  return { phone, app: phone.launch(`/plan/${plan.id}/schedule`) };
}

test("the calendar pages, and a day's sheet has its tasks", async () => {
  const { app } = await openSchedule();
  await app.press('Calendar', 'tab');
  await app.press('Next month');
  await app.screen.findByRole('button', { name: "Wednesday 5 May 2027, Children's Day" });
  await app.press('Friday 7 May 2027, Tiling');
  expect(await app.screen.findByText('Fill the joints and clean up')).toBeOnTheScreen();
});

test('a held bar is pinned where it is dropped, and a touch beside it is left to scroll', async () => {
  const { phone, app } = await openSchedule();
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  const { Dimensions } = require('react-native');
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  await app.press('Bars', 'tab');
  await app.screen.findByRole('button', { name: /^Tiling, Tue 4 May/ });

  const isRefused = (x: number) => {
    const fail = jest.fn();
    getByGestureTestId('bar-drag').handlers.onTouchesDown(
      { allTouches: [{ x, y: 2.5 * ROW_HEIGHT }] },
      { fail },
    );
    return fail.mock.calls.length > 0;
  };
  // The chart opens on Sun 25 April, so tiling's Tue 4 May is the tenth column.
  const x = 9.5 * DAY_WIDTH;
  expect([isRefused(DAY_WIDTH), isRefused(x)]).toEqual([true, false]);

  fireGestureHandler(getByGestureTestId('bar-drag'), [
    { x },
    { x },
    { x: x + 2 * DAY_WIDTH },
    { x: x + 2 * DAY_WIDTH },
  ]);
  await app.screen.findByRole('button', { name: /^Tiling, Thu 6 May.*Pinned/ });
  expect(phone.haptics).not.toEqual([]);
});

test('a Timeline row is dragged into place by its handle', async () => {
  const { app } = await openSchedule();
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require('react-native-gesture-handler/jest-utils');
  await app.press('Reorder');
  await app.screen.findByRole('button', { name: 'Move Tiling up' });
  const path = [300, 300, 210, 210].map((absoluteY) => ({ absoluteY }));
  fireGestureHandler(getByGestureTestId('row-drag-3'), path);
  expect(await app.screen.findByText('Tiling is now 1 of 3.')).toBeOnTheScreen();
});
