import type { Todo } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { currentDate } from '@/lib/dates/useToday';
import { planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { todoCommit } from './todoCommit';

export function setTodoDone(planId: string, todo: Todo, isDone: boolean): Promise<boolean> {
  return commit((account) => {
    const data = planDataOf(account, planId);
    return data ? todoCommit(data, todo, isDone ? currentDate() : null, randomUUID()) : {};
  });
}
