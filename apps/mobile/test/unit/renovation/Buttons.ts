import { reportCommit, takeBackCommit } from '@/lib/schedule/factCommits';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import {
  discardCommit,
  keepShownCommit,
  reviewCommit,
  saveCommit,
  stepCommit,
} from '@/lib/schedule/scheduleCommits';
import { scheduleViewOf } from '@/lib/schedule/scheduleView';

/** The commands behind the schedule's buttons, on one device. Each gives its refusal, if any. */
export class Buttons {
  private lastRecorded;

  constructor(
    readonly device,
    readonly planId,
    private readonly clock,
  ) {}

  private get calendar() {
    return calendarOf(this.device.data.offDays);
  }

  get view() {
    return scheduleViewOf(this.device.plan(this.planId), this.calendar, this.clock.today);
  }

  private async press(build) {
    const moment = {
      calendar: this.calendar,
      today: this.clock.today,
      revision: this.device.newId(),
    };
    const outcome = build(this.device.plan(this.planId), moment);
    if (!outcome.refusal) await this.device.commit(() => outcome);
    return outcome.refusal;
  }

  step(step) {
    return this.press((data, { calendar, revision, today }) =>
      stepCommit(data, step, calendar, revision, today),
    );
  }

  report(id, report) {
    return this.press((data, moment) => {
      const { outcome, recorded } = reportCommit(data, id, report, moment);
      this.lastRecorded = recorded ?? this.lastRecorded;
      return outcome;
    });
  }

  takeBack() {
    return this.press((data, moment) => takeBackCommit(data, this.lastRecorded, moment));
  }

  save() {
    return this.press((data, { calendar, revision, today }) =>
      saveCommit(data, calendar, revision, today),
    );
  }

  discard() {
    return this.press(discardCommit);
  }

  review() {
    return this.press((data, { calendar, today }) => reviewCommit(data, calendar, today));
  }

  /** Syncs with the schedule on screen. */
  async sync() {
    await this.device.sync();
    await this.press((data, { calendar, today }) => keepShownCommit(data, calendar, today));
  }
}
