import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { colors } from '@/constants/theme';
import { closeTopSheet } from '@/lib/feedback/sheetLayers';
import { tapHandler } from '@/lib/feedback/taps';
import { useReducedMotion } from '@/lib/feedback/useReducedMotion';

export interface SheetLayerProps {
  title: string;
  /** Another sheet is open above this one. */
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_MS = 180;

/** The backdrop and the slide. Without `ownWindow`, it is drawn in the view around it. */
export function SheetModal(props: SheetLayerProps & { ownWindow: boolean }): ReactNode {
  const { title, isCovered, onClose, ownWindow, children } = props;
  const slideMs = useReducedMotion() ? 1 : SLIDE_MS;
  return (
    <Modal
      isVisible
      coverScreen={ownWindow}
      aria-label={title}
      aria-hidden={isCovered}
      onBackButtonPress={closeTopSheet}
      onBackdropPress={tapHandler(onClose)}
      backdropColor={colors.scrim}
      backdropOpacity={0.45}
      animationInTiming={slideMs}
      backdropTransitionInTiming={slideMs}
      statusBarTranslucent
      style={styles.modal}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
