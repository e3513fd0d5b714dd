import { useTranslation } from 'react-i18next';
import { dotted } from '@/lib/i18n/dotted';
import { isEdit } from '@/lib/store/queuedWrite';
import { sendable } from '@/lib/sync/rules/dependencies';
import { type SyncStatus, useSyncStatus } from '@/lib/sync/syncStatus';
import { useDeviceState } from '@/lib/sync/useDeviceState';

export type SyncCondition =
  | 'offline'
  | 'serverBusy'
  | 'serverFull'
  | 'deviceFailed'
  | 'needsUpdate'
  | 'partlyRead'
  | 'sending';

/** Null while all is well, which includes an edit that is briefly on its way. */
export function useSyncCondition(): SyncCondition | null {
  const hasPhotos = useDeviceState(({ queue }) =>
    queue.some(({ write, state }) => write.type === 'uploadPhoto' && state === 'waiting'),
  );
  const hasUnread = useDeviceState(({ unread }) => unread.size > 0);
  return useSyncStatus(({ edits, photos, isConnected, isSlow }: SyncStatus) => {
    if (!isConnected || edits === 'unreachable') return 'offline';
    const cause = edits ?? (hasPhotos ? photos : null);
    if (cause && cause !== 'unreachable' && cause !== 'signedOut') return cause;
    if (isSlow) return 'sending';
    return hasUnread ? 'partlyRead' : null;
  });
}

/** `Offline · 3 edits waiting` */
export function useSyncSummary(condition: SyncCondition | null): string {
  const { t } = useTranslation();
  const { edits, photos } = useDeviceState(({ queue }) => {
    const waiting = sendable(queue).filter(isEdit);
    const uploads = waiting.filter(({ write }) => write.type === 'uploadPhoto').length;
    return { edits: waiting.length - uploads, photos: uploads };
  });
  return dotted(
    condition && t(`sync.state.${condition}`),
    edits > 0 && t('sync.edits', { count: edits }),
    photos > 0 && t('sync.photos', { count: photos }),
  );
}
