import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { draftSummary } from '@/lib/schedule/draftSummary';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** Says what the draft does, where the Save bar is out of sight. */
export function UnsavedNote({ view }: { view: ScheduleView }): ReactNode {
  const format = useFormat();
  const summary = draftSummary(view, format);
  return summary ? (
    <Text role="status" variant="detail" ink="note">
      {format.t('process.unsaved', { summary })}
    </Text>
  ) : null;
}
