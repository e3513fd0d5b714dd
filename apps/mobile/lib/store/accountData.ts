import type {
  Call,
  Defect,
  Expense,
  OffDay,
  Payment,
  Plan,
  PlanProcess,
  Quote,
  ShareLink,
  Tick,
  User,
} from '@chagok/contract';
import type { ScheduleDraft } from '@chagok/scheduler';

/** One plan as the user sees it: the server's copy with this device's queued writes laid over. */
export interface PlanData {
  plan: Plan;
  /** In rank order. */
  processes: readonly PlanProcess[];
  /** Latest date first. */
  expenses: readonly Expense[];
  /** Newest first. */
  defects: readonly Defect[];
  shares: readonly ShareLink[];
  /** These four are oldest first. */
  quotes: readonly Quote[];
  payments: readonly Payment[];
  ticks: readonly Tick[];
  calls: readonly Call[];
  /** Stays on this device. */
  draft: ScheduleDraft;
}

/** Parts that a change does not touch keep their identity, so screens redraw only what moved. */
export interface AccountData {
  user: User;
  /** Oldest first. A third one appears only while the server refuses it. */
  plans: readonly PlanData[];
  /** By date. */
  offDays: readonly OffDay[];
}

export function planDataOf(data: AccountData, planId: string): PlanData | undefined {
  return data.plans.find(({ plan }) => plan.id === planId);
}
