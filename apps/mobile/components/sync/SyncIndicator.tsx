import { type ReactNode, useEffect, useState } from 'react';
import { beginSyncing } from '@/lib/sync/startEngine';
import { useDeviceState } from '@/lib/sync/useDeviceState';
import { OtherSaveNotice } from './OtherSaveNotice';
import { SyncSheet } from './SyncSheet';
import { SyncStrip } from './SyncStrip';
import { useSyncCondition } from './useSyncSummary';

/** Sits beneath each header, and shows nothing while all is well. */
export function SyncIndicator(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const condition = useSyncCondition();
  const rejected = useDeviceState(({ queue }) => queue.filter(({ rejection }) => rejection));
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(beginSyncing));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <>
      {condition || rejected.length > 0 ? (
        <SyncStrip
          condition={condition}
          rejectedCount={rejected.length}
          onPress={() => setOpen(true)}
        />
      ) : null}
      <OtherSaveNotice />
      {isOpen ? (
        <SyncSheet condition={condition} rejected={rejected} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}
