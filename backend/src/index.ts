export type { Clock, MovableClock } from './clock';
export type { Api } from './http/Api';
export { createStandIn, type StandIn, type StandInOptions } from './standIn';
