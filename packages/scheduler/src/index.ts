export {
  arrange,
  type Arranged,
  byRank,
  type Dates,
  type ProcessInput,
  type Wait,
} from './arrange';
export * from './accounts';
export * from './budget';
export * from './catalogue';
export * from './days';
export * from './draft/afterFacts';
export * from './draft/scheduleChange';
export * from './draft/scheduleDraft';
export * from './findWarnings';
export * from './holidays';
export * from './offers/fewestCalls';
export { finishSooner, leadingOffer, type SoonerOffer } from './offers/finishSooner';
export * from './offers/inTheWay';
export { isSameSituation, type Offer, type Situation } from './offers/offer';
export * from './options';
export * from './plan/compareSchedules';
export * from './plan/daysOffReview';
export * from './plan/editSchedule';
export * from './plan/explain';
export * from './plan/facts';
export * from './plan/fixes';
export * from './plan/gaps';
export * from './plan/moveIn';
export * from './plan/passedPins';
export { pickedProcess, visitNumber } from './plan/order';
export * from './plan/progress';
export * from './plan/risks';
export * from './plan/schedule';
export type * from './plan/scheduleEdit';
export * from './plan/siteEdits';
export * from './plan/tasks';
export * from './plan/workDates';
export * from './replan/replan';
export * from './replan/sliced';
export type * from './replan/types';
export { isStarted } from './rules/dated';
export { withPrerequisites } from './rules/inOrder';
export { arePaired, isShort } from './rules/trades';
export * from './scaledWorkDays';
export * from './starterSets';
export * from './todo/calls';
export * from './todo/todos';
export * from './workCalendar';
