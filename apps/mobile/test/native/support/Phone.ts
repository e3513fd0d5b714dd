import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Backend, fromSources } from '../../../../../e2e/support/Backend';
import { DEFAULT_NOW, offsetTo, shiftDate } from '../../../../../e2e/support/shiftDate';
import { AndroidDateDialog } from '../doubles/AndroidDateDialog';
import { Calendar } from '../doubles/Calendar';
import { Disk } from '../doubles/Disk';
import { Network } from '../doubles/Network';
import { Notifications } from '../doubles/Notifications';
import { Photos } from '../doubles/Photos';
import { SignInBrowser } from '../doubles/SignInBrowser';
import { Sqlite } from '../doubles/Sqlite';
import { RunningApp } from './RunningApp';

const phones: Phone[] = [];

/** A new phone with the app freshly installed, and a stand-in backend of its own. */
export async function newPhone({ language = 'en', now = DEFAULT_NOW } = {}) {
  const offset = offsetTo(now);
  shiftDate(offset);
  const phone = new Phone(await Backend.launch(fromSources(offset, ['stand-in'])), language);
  phones.push(phone);
  return phone;
}

export async function disposePhones() {
  for (const phone of phones.splice(0)) await phone.dispose();
}

/** Everything outside the app's JavaScript. It outlives a restart of the app. */
export class Phone {
  readonly isIos = process.env.EXPO_OS === 'ios';
  readonly sqlite = new Sqlite(fs.mkdtempSync(path.join(os.tmpdir(), 'chagok-phone-')));
  readonly keychain = new Map<string, string>();
  readonly asyncStorage: Record<string, string> = {};
  readonly disk = new Disk();
  readonly network = new Network(this.disk.read);
  readonly browser = new SignInBrowser();
  readonly notifications = new Notifications(this.isIos);
  readonly photos = new Photos(this.disk);
  readonly calendar = new Calendar(this.disk.readContent);
  readonly dateDialog = new AndroidDateDialog();
  readonly haptics: string[] = [];
  /** What the app opened: `sms:`, `tel:`, and `app-settings:` for the system's settings. */
  readonly openedUrls: string[] = [];
  readonly sharedFiles: string[] = [];
  readonly sharedTexts: string[] = [];
  /** The HTML of each print job. */
  readonly printed: string[] = [];
  clipboard = '';
  /** Tells the running app of changes: `appState`, `url`, `network` and the network's replies. */
  readonly system = new EventEmitter().setMaxListeners(0);
  private app?: RunningApp;

  constructor(
    readonly backend: Backend,
    readonly language: string,
  ) {}

  /** Starts the app cold, after killing it if it was running. */
  launch(url = '/') {
    this.kill();
    return (this.app = new RunningApp(this, url));
  }

  kill() {
    this.app?.stop();
    this.app = undefined;
    this.system.removeAllListeners();
    this.sqlite.closeAll();
  }

  /** Sets the phone's clock. The backend's stays as it is. */
  setNow(now: string) {
    shiftDate(offsetTo(now));
  }

  setConnected(isConnected: boolean) {
    this.network.isConnected = isConnected;
    this.system.emit('network');
  }

  /** The user leaves the app and comes back. */
  leaveAndReturn() {
    this.system.emit('appState', 'background');
    this.system.emit('appState', 'active');
  }

  async dispose() {
    this.kill();
    await this.backend.dispose();
    fs.rmSync(this.sqlite.directory, { recursive: true });
  }
}
