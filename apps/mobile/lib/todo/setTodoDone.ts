import type { Todo } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { commitToPlan } from '@/lib/schedule/commitToPlan';
import { todoCommit } from './todoCommit';

export function setTodoDone(planId: string, todo: Todo, isDone: boolean): Promise<boolean> {
  return commitToPlan(planId, (data, _calendar, today) =>
    todoCommit(data, todo, isDone ? today : null, randomUUID()),
  );
}
