import type {
  DefectCreate,
  DefectPatch,
  ExpenseCreate,
  ExpensePatch,
  OffDayCreate,
  PlanCreate,
  PlanPatch,
  ProcessPatch,
  ScheduleSave,
  UserPatch,
} from '@chagok/contract';
import type { ScheduleChange, ScheduleDraft } from '@chagok/scheduler';

/** One request that waits in the queue. A patch holds only the fields that changed. */
export type Write =
  | { type: 'updateUser'; body: UserPatch }
  | { type: 'createOffDay'; body: OffDayCreate }
  | { type: 'deleteOffDay'; id: string }
  | { type: 'createPlan'; body: PlanCreate }
  | { type: 'updatePlan'; planId: string; body: Omit<PlanPatch, 'startDate' | 'areaM2'> }
  | { type: 'deletePlan'; planId: string }
  /** `change` is not sent. It goes back into the draft if another device saved first. */
  | { type: 'saveSchedule'; planId: string; body: ScheduleSave; change: ScheduleChange }
  | { type: 'updateProcess'; planId: string; id: string; body: ProcessPatch }
  | { type: 'createExpense'; planId: string; body: ExpenseCreate }
  | { type: 'updateExpense'; planId: string; id: string; body: ExpensePatch }
  | { type: 'deleteExpense'; planId: string; id: string }
  | { type: 'createDefect'; planId: string; body: DefectCreate }
  | { type: 'updateDefect'; planId: string; id: string; body: DefectPatch }
  | { type: 'deleteDefect'; planId: string; id: string }
  /** The file waits in the app's own folder under this id. */
  | { type: 'uploadPhoto'; planId: string; id: string }
  | { type: 'revokeShare'; planId: string; token: string };

/** What one user action stores, in one transaction. */
export interface Commit {
  writes?: Write[];
  /** New drafts by plan id. */
  drafts?: Record<string, ScheduleDraft>;
}
