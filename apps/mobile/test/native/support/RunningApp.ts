import path from 'node:path';
import type * as TestingLibrary from '@testing-library/react-native/pure';
import { connectDoubles } from './connectDoubles';
import type { Phone } from './Phone';
import { trackTimers } from './trackTimers';

const ROUTES_DIR = path.resolve(__dirname, '../../../app');

type Role = Parameters<typeof TestingLibrary.screen.findByRole>[0];

/** One run of the whole app, from its real routes, with every module loaded afresh. */
export class RunningApp {
  readonly screen: typeof TestingLibrary.screen;
  readonly user: ReturnType<typeof TestingLibrary.userEvent.setup>;
  readonly fireEvent: typeof TestingLibrary.fireEvent;
  readonly waitFor: typeof TestingLibrary.waitFor;
  readonly within: typeof TestingLibrary.within;
  private readonly timers = trackTimers();

  constructor(
    private readonly phone: Phone,
    url: string,
  ) {
    jest.resetModules();
    connectDoubles(phone);
    require('react-native-gesture-handler/jestSetup');

    const library: typeof TestingLibrary = require('@testing-library/react-native/pure');
    library.configure({ asyncUtilTimeout: 30_000 });
    expect.extend(require('@testing-library/react-native/build/matchers'));

    // Not `renderRouter`: it turns on fake timers, which a real backend cannot follow.
    const { ExpoRoot } = require('expo-router');
    const { requireContext } = require('expo-router/build/testing-library/context-stubs');
    const { createElement } = require('react');
    const context = requireContext(ROUTES_DIR, true, /(?<!\.web)\.tsx?$/);
    library.render(createElement(ExpoRoot, { context, location: url }));

    this.screen = library.screen;
    this.user = library.userEvent.setup();
    this.fireEvent = library.fireEvent;
    this.waitFor = library.waitFor;
    this.within = library.within;
  }

  /** Waits for an enabled control and presses it. */
  async press(name: string | RegExp, role: Role = 'button') {
    await this.user.press(await this.screen.findByRole(role, { name, disabled: false }));
  }

  /** Taps a button with a finger that stays on one spot of the screen. `press` has no place. */
  async touch(name: string, { at }: { at: number }) {
    const button = await this.screen.findByRole('button', { name });
    this.fireEvent.press(button, { nativeEvent: { pageX: 200, pageY: 400, timestamp: at } });
  }

  field(label: string | RegExp) {
    const isField = (element: { type: unknown }) => element.type === 'TextInput';
    return this.waitFor(() => {
      const fields = this.screen.getAllByLabelText(label).filter(isField);
      expect(fields.length).toBe(1);
      return fields[0];
    });
  }

  /** Replaces the text of the field with this label, and leaves it. */
  async fill(label: string | RegExp, text: string) {
    await this.user.paste(await this.field(label), text);
  }

  /** Android runs no timer of an app that is in the background. */
  pauseTimers() {
    this.timers.clear();
  }

  /** Presses the sign-in button, as `phone.browser.name`, and waits until it has gone. */
  async signIn() {
    const name = /Kakao|카카오/;
    await this.press(name);
    // Not `toBeNull`, which at each try would print every object that the element refers to.
    await this.waitFor(() =>
      expect(this.screen.queryByRole('button', { name })).not.toBeOnTheScreen(),
    );
  }

  /** Chooses a day in the system's date picker, which must be open. */
  async pickDate(isoDate: string) {
    // Early morning in Seoul is still the day before in UTC.
    const picked = new Date(`${isoDate}T00:30:00`);
    if (this.phone.isIos) {
      const picker = await this.waitFor(() =>
        this.screen.UNSAFE_getByType('RNDateTimePicker' as never),
      );
      this.fireEvent(picker, 'change', {
        nativeEvent: { timestamp: picked.getTime(), utcOffset: 540 },
      });
    } else {
      await this.waitFor(() => expect(this.phone.dateDialog.shown).toBeDefined());
      this.phone.dateDialog.shown?.close(picked);
    }
  }

  stop() {
    this.screen.unmount();
    this.timers.stopTracking();
    this.timers.clear();
  }
}
