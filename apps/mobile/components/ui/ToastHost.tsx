import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, tones } from '@/constants/theme';
import { useIsSheetOpen } from '@/lib/feedback/sheetLayers';
import { dismissToast, useToast } from '@/lib/feedback/toast';

const SHOWN_MS = { done: 2500, failed: 8000 };

/** One is at the root. A sheet covers that one, so the top sheet has its own. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const covered = useIsSheetOpen() && !inSheet;
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  if (!toast || covered) return null;
  return (
    <Snackbar
      key={toast.key}
      visible
      role="alert"
      elevation={0}
      duration={SHOWN_MS[toast.outcome]}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, { top: top + size.header }]}
      style={[styles.toast, toast.outcome === 'failed' && styles.failed]}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', maxWidth: size.column, alignSelf: 'center', pointerEvents: 'none' },
  toast: { borderRadius: radius.md, marginHorizontal: space.lg },
  failed: { backgroundColor: tones.bad.text },
});
