import { randomUUID } from 'node:crypto';
import {
  catalogue,
  editSchedule,
  OWN_CODE,
  PAPERWORK_CODES,
  publicHolidays,
  type ScheduleEdit,
  workCalendar,
} from '@chagok/scheduler';
import type { Account, PlanSeed } from './Account';

const OWN_NAMES = [
  '도어락 교체',
  'Curtains & <blinds>',
  '가스 배관 철거와 도시가스 재연결 신청 방문',
];

/** Every trade, then second visits and own work up to `count` processes. */
export async function seedLongPlan(account: Account, count: number, seed: PlanSeed = {}) {
  const codes = catalogue.map(({ code }) => code).filter((code) => !PAPERWORK_CODES.includes(code));
  const plan = await account.seedPlan({ codes, ...seed });
  const trades = plan.processes.filter(({ code }) => codes.includes(code));
  const followed = Array.from({ length: count - plan.processes.length }, (_, index) =>
    trades.at(-1 - (index % trades.length)),
  );
  const extras = followed.map(({ id, code }, index) => ({
    type: 'add',
    id: randomUUID(),
    code: OWN_NAMES[index] ? OWN_CODE : code,
    name: OWN_NAMES[index] ?? '',
    workDays: 1,
    afterId: id,
  })) satisfies ScheduleEdit[];
  const calendar = workCalendar(publicHolidays.map(({ date }) => date));
  await account.request('PUT', `/plans/${plan.id}/processes`, {
    ...editSchedule(plan, extras, calendar),
    baseRevision: plan.revision,
    revision: randomUUID(),
    status: 'saved',
  });
  return plan;
}
