export type { Api } from './http/Api';
export { createStandIn, type StandIn } from './standIn';
