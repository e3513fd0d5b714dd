import type { Href } from 'expo-router';

type PlanPage =
  'schedule' | 'budget' | 'defects' | 'edit' | 'edit?then=back' | 'pick' | 'estimates';

export function planRoute(planId: string, page: PlanPage): Href {
  return `/plan/${planId}/${page}`;
}

export function processRoute(planId: string, processId: string): Href {
  return `/plan/${planId}/process/${processId}`;
}
