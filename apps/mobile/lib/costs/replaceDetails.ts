import { pickFields, type ProcessDetails, type ScheduledProcess } from '@chagok/contract';
import { showUndoToast } from '@/lib/feedback/toast';
import { saveDetails } from '@/lib/schedule/scheduleActions';

/** Sets an estimate or a contact in place of what may have been typed, with a way back. */
export async function replaceDetails(
  planId: string,
  process: ScheduledProcess,
  details: Partial<ProcessDetails>,
  message: string,
): Promise<void> {
  const before = pickFields(process, Object.keys(details) as (keyof ProcessDetails)[]);
  if (await saveDetails(planId, process.id, details)) {
    showUndoToast(message, () => saveDetails(planId, process.id, before));
  }
}
