const IOS_PENDING_LIMIT = 64;
const IOS_STATUS = { undetermined: 0, denied: 1, granted: 2 };

interface Trigger {
  type: string;
  timestamp?: number;
  channelId?: string;
}

interface Request {
  identifier: string;
  content: { title?: string; body?: string };
  trigger: Trigger | null;
}

/** The system's side of expo-notifications, with each platform's own habits. */
export class Notifications {
  permission: keyof typeof IOS_STATUS = 'undetermined';
  /** What the user does at the system's prompt. It may take its time. */
  answerPrompt: () => boolean | Promise<boolean> = () => true;
  promptCount = 0;
  readonly channels = new Set<string>();
  /** Notifications that had no date, and so appeared immediately. */
  readonly shownAtOnce: Request[] = [];
  private readonly requests = new Map<string, Request>();

  constructor(private readonly isIos: boolean) {}

  /** What has yet to fire, soonest first. */
  get pending() {
    return [...this.requests.values()]
      .map(({ identifier, content, trigger }) => ({
        id: identifier,
        date: new Date(trigger!.timestamp!),
        title: content.title,
        body: content.body,
        channelId: trigger!.channelId,
      }))
      .filter(({ date }) => date.getTime() > Date.now())
      .sort((a, b) => a.date.getTime() - b.date.getTime());
  }

  nativeModules() {
    return {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => this.status(),
        requestPermissionsAsync: () => this.prompt(),
      },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id: string, channel: object) => {
          this.channels.add(id);
          return { id, ...channel };
        },
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync: async (
          identifier: string,
          content: object,
          trigger: Trigger | null,
        ) => {
          this.schedule({ identifier, content, trigger });
          return identifier;
        },
        getAllScheduledNotificationsAsync: async () =>
          this.pending.map(({ id }) => this.requests.get(id)),
        cancelScheduledNotificationAsync: async (id: string) => void this.requests.delete(id),
        cancelAllScheduledNotificationsAsync: async () => this.requests.clear(),
      },
    };
  }

  private status() {
    const { permission, isIos } = this;
    return {
      // Android reads `denied` before it has ever asked.
      status: permission === 'undetermined' && !isIos ? 'denied' : permission,
      granted: permission === 'granted',
      canAskAgain: permission !== 'denied',
      expires: 'never',
      ...(isIos && { ios: { status: IOS_STATUS[permission] } }),
    };
  }

  private async prompt() {
    // Android 13 shows no prompt until the app has a channel.
    if (this.permission === 'undetermined' && (this.isIos || this.channels.size > 0)) {
      this.promptCount++;
      this.permission = (await this.answerPrompt()) ? 'granted' : 'denied';
    }
    return this.status();
  }

  private schedule(request: Request) {
    const { identifier, trigger } = request;
    if (trigger?.type !== 'date') {
      this.shownAtOnce.push(request);
    } else if (trigger.timestamp! > Date.now()) {
      this.requests.set(identifier, request);
      if (this.isIos)
        this.pending.slice(IOS_PENDING_LIMIT).forEach(({ id }) => this.requests.delete(id));
    } else if (this.isIos) {
      // Android drops it without a word.
      throw new Error('Failed to schedule the notification: its date has passed.');
    }
  }
}
