import { type ReactNode, useEffect, useState } from 'react';
import { reviewCount } from '@/lib/sync/rules/reviews';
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
  const count = useDeviceState(reviewCount);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(beginSyncing));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <>
      {condition || count > 0 ? (
        <SyncStrip condition={condition} reviewCount={count} onPress={() => setOpen(true)} />
      ) : null}
      <OtherSaveNotice />
      {isOpen ? <SyncSheet condition={condition} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
