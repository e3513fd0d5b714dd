import type { JobAccount } from '@chagok/scheduler';

export interface CostProps {
  planId: string;
  account: JobAccount;
}
