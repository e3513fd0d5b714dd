import { randomUUID } from 'node:crypto';
import type {
  Defect,
  DefectCreate,
  Expense,
  ItemOf,
  OffDay,
  Plan,
  PlanCreate,
  PlanProcess,
  ShareLink,
} from '@chagok/contract';
import type { Client } from './client';
import {
  newDefect,
  newExpense,
  newItems,
  newPlan,
  newProcesses,
  newSave,
  plainJpeg,
} from './samples';

/** When the samples are made: the week before their plan starts. */
export const NOW = '2027-04-20T03:00:00.000Z';

export interface Furnished extends ItemOf {
  plan: Plan;
  processes: PlanProcess[];
  expense: Expense;
  defect: Defect;
  share: ShareLink;
  offDay: OffDay;
}

export function addPlan(user: Client, fields: Partial<PlanCreate> = {}): Promise<Plan> {
  return user.ok('POST', '/plans', newPlan(fields));
}

export async function addDefect(
  user: Client,
  planId: string,
  fields: Partial<DefectCreate> = {},
  photos = 1,
): Promise<Defect> {
  const paths = [];
  while (paths.length < photos) paths.push((await user.upload(await plainJpeg())).body.path);
  return user.ok('POST', `/plans/${planId}/defects`, newDefect(paths, fields));
}

/** Gives the user one record of every kind. */
export async function furnish(user: Client, processCount = 3): Promise<Furnished> {
  const { id } = await addPlan(user);
  const details = {
    contactName: '타일 팀',
    contactPhone: '010-0000-0000',
    notes: '현관 비밀번호는 문자로',
  };
  const save = newSave(id, newProcesses(processCount, { ...details, estimateKrw: 1_200_000 }));
  const defect = await addDefect(user, id);
  const items = newItems(save.processes[0]?.id ?? id);
  return {
    defect,
    processes: await user.ok('PUT', `/plans/${id}/processes`, save),
    quote: await user.ok('POST', `/plans/${id}/quotes`, items.quote),
    payment: await user.ok('POST', `/plans/${id}/payments`, items.payment),
    tick: await user.ok('POST', `/plans/${id}/ticks`, items.tick),
    call: await user.ok('POST', `/plans/${id}/calls`, items.call),
    expense: await user.ok('POST', `/plans/${id}/expenses`, newExpense()),
    offDay: await user.ok('POST', '/me/off-days', { id: randomUUID(), date: '2027-05-04' }),
    share: await user.ok('POST', '/shares', { defectIds: [defect.id] }),
    plan: await user.ok('GET', `/plans/${id}`),
  };
}
