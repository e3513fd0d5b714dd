import { randomUUID } from 'node:crypto';
import { Client, signIn } from '@chagok/backend/testing';
import type {
  Defect,
  DefectCreate,
  Expense,
  ExpenseCreate,
  OffDay,
  Plan,
  PlanCreate,
  PlanProcess,
  PlanStatus,
  ProcessDetails,
  Session,
} from '@chagok/contract';
import { planChoicesSchema } from '@chagok/contract';
import { editSchedule, publicHolidays, workCalendar, type ScheduleEdit } from '@chagok/scheduler';
import { samplePhoto } from './samplePhoto';

export interface PlanSeed extends Partial<PlanCreate> {
  /** Catalogue codes to pick. With none, the plan stays an empty draft. */
  codes?: readonly string[];
  status?: PlanStatus;
  /** These three are keyed by catalogue code. */
  pins?: Record<string, string>;
  workDays?: Record<string, number>;
  details?: Record<string, Partial<ProcessDetails>>;
}

/** One user's view of the API, for setting a test up and for checking what reached the server. */
export class Account {
  private constructor(
    private readonly client: Client,
    readonly session: Session,
  ) {}

  static async signIn(url: string, name: string) {
    const session = await signIn(url, name);
    return new Account(new Client(url, session.token), session);
  }

  /** Gives the answer's JSON, and throws unless the status is 2xx. */
  request<T>(...args: Parameters<Client['ok']>) {
    return this.client.ok<T>(...args);
  }

  plans() {
    return this.request<Plan[]>('GET', '/plans');
  }

  processes(planId: string) {
    return this.request<PlanProcess[]>('GET', `/plans/${planId}/processes`);
  }

  expenses(planId: string) {
    return this.request<Expense[]>('GET', `/plans/${planId}/expenses`);
  }

  defects(planId: string) {
    return this.request<Defect[]>('GET', `/plans/${planId}/defects`);
  }

  /** Creates a plan with a saved schedule, arranged by the real scheduler. */
  async seedPlan({
    codes = [],
    status = 'saved',
    pins = {},
    workDays = {},
    details = {},
    ...fields
  }: PlanSeed = {}) {
    const created = await this.request<Plan>('POST', '/plans', {
      id: randomUUID(),
      name: 'Our flat',
      startDate: '2027-04-26',
      budgetKrw: 38_000_000,
      areaM2: 84,
      ...fields,
    });
    const { id, revision } = created;
    const ids = Object.fromEntries(codes.map((code) => [code, randomUUID()]));
    if (codes.length > 0) {
      const edits: ScheduleEdit[] = [
        ...codes.map((code) => ({ type: 'pick', id: ids[code], code }) as const),
        ...Object.entries(workDays).map(
          ([code, days]) => ({ type: 'workDays', id: ids[code], workDays: days }) as const,
        ),
        ...Object.entries(pins).map(
          ([code, date]) => ({ type: 'pin', id: ids[code], date }) as const,
        ),
      ];
      const offDays = [...publicHolidays, ...(await this.request<OffDay[]>('GET', '/me/off-days'))];
      const calendar = workCalendar(offDays.map(({ date }) => date));
      const schedule = editSchedule(
        { ...planChoicesSchema.parse(created), processes: [] },
        edits,
        calendar,
      );
      await this.request('PUT', `/plans/${id}/processes`, {
        ...schedule,
        processes: schedule.processes.map((process) => ({ ...process, ...details[process.code] })),
        baseRevision: revision,
        revision: randomUUID(),
        status,
      });
    }
    const plan = await this.request<Plan>('GET', `/plans/${id}`);
    return { ...plan, processes: await this.processes(id), processIds: ids };
  }

  seedExpense(planId: string, fields: Partial<ExpenseCreate> = {}) {
    return this.request<Expense>('POST', `/plans/${planId}/expenses`, {
      id: randomUUID(),
      category: 'material',
      amountKrw: 50_000,
      date: '2027-01-05',
      ...fields,
    });
  }

  async seedDefect(
    planId: string,
    { photos = 1, ...fields }: Partial<DefectCreate> & { photos?: number } = {},
  ) {
    const upload = (_: unknown, index: number) => this.uploadPhoto(index);
    return this.request<Defect>('POST', `/plans/${planId}/defects`, {
      id: randomUUID(),
      type: 'crack',
      location: 'Bathroom wall',
      photoPaths: fields.photoPaths ?? (await Promise.all(Array.from({ length: photos }, upload))),
      ...fields,
    });
  }

  /** Gives the photo's path. */
  async uploadPhoto(variant = 0) {
    return (await this.client.upload(await samplePhoto(variant))).body.path;
  }
}
