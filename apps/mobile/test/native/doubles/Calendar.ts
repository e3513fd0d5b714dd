import { randomUUID } from 'node:crypto';

interface Event {
  id: string;
  calendarId: string;
  title: string;
  notes?: string;
  startDate: string;
  endDate: string;
}

const FOUR_YEARS_MS = 4 * 365 * 86_400_000;

/** The phone's own calendar: EventKit on iOS, and on Android an app that opens `.ics` files. */
export class Calendar {
  /** On Android: whether such an app is installed. */
  allowsAccess = true;
  events: Event[] = [];
  /** The text of each file that Android's calendar app was given. */
  readonly importedFiles: string[] = [];
  private isGranted = false;

  constructor(private readonly readContent: (contentUri: string) => Uint8Array) {}

  nativeModules() {
    const guarded =
      <Args extends unknown[]>(call: (...args: Args) => unknown) =>
      async (...args: Args) => {
        if (!this.isGranted) throw new Error('CALENDAR permission is required');
        return call(...args);
      };
    return {
      ExpoCalendar: {
        requestCalendarPermissionsAsync: async () => ({
          granted: (this.isGranted = this.allowsAccess),
        }),
        getCalendarsAsync: guarded((type: string | null) => {
          if (type !== 'event') throw new Error('REMINDERS permission is required');
          return [{ id: 'home' }];
        }),
        getDefaultCalendarAsync: guarded(() => ({ id: 'home' })),
        getEventsAsync: guarded((start: string, end: string) => {
          const until = Math.min(Date.parse(end), Date.parse(start) + FOUR_YEARS_MS);
          return this.events.filter(
            (it) => it.endDate >= start && Date.parse(it.startDate) <= until,
          );
        }),
        saveEventAsync: guarded((event: Event) => this.events.push({ ...event, id: randomUUID() })),
        deleteEventAsync: guarded(({ id }: Event) => {
          this.events = this.events.filter((event) => event.id !== id);
        }),
      },
      ExpoIntentLauncher: {
        startActivity: async (action: string, { data = '', type = '', flags = 0 }) => {
          const isForCalendar = action === 'android.intent.action.VIEW' && type === 'text/calendar';
          if (!isForCalendar || !this.allowsAccess) throw new Error('No Activity found');
          if (!(flags & 1)) throw new Error('The calendar app may not read the file');
          this.importedFiles.push(Buffer.from(this.readContent(data)).toString());
        },
      },
    };
  }
}
