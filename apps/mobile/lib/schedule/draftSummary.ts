import { compareSchedules } from '@chagok/scheduler';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from './scheduleView';

/** `6 processes move, the finish is 4 days later`; null with no unsaved changes. */
export function draftSummary(
  { draft, stored, schedule }: ScheduleView,
  { t }: Format,
): string | null {
  if (!draft.change) return null;
  const { moved, added, removed, finishShift } = compareSchedules(stored, schedule);
  const switched =
    schedule.arrangement !== stored.arrangement &&
    t(`site.arrangement.now.${schedule.arrangement}`);
  if (moved.length + added.length + removed.length === 0) {
    return dotted(switched, t('schedule.draft.noMoves'));
  }

  const direction = finishShift > 0 ? 'later' : 'earlier';
  return [
    switched,
    added.length > 0 && t('schedule.draft.added', { count: added.length }),
    removed.length > 0 && t('schedule.draft.removed', { count: removed.length }),
    moved.length > 0 && t('schedule.draft.moved', { count: moved.length }),
    finishShift === 0
      ? t('schedule.draft.sameFinish')
      : t(`schedule.draft.${direction}`, { count: Math.abs(finishShift) }),
  ]
    .filter(Boolean)
    .join(', ');
}
