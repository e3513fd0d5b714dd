import { createContext, type ReactNode, use, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { type SheetLayerProps, SheetModal } from './SheetModal';
import { View } from './View';

const IsInSheet = createContext(false);

/**
 * A sheet inside another shares its native window. Closing two windows at once can leave iOS with
 * a layer that swallows every touch.
 */
export function SheetLayer({ children, ...props }: SheetLayerProps): ReactNode {
  const isInner = use(IsInSheet);
  useEffect(() => {
    if (isInner) Keyboard.dismiss();
  }, [isInner]);

  if (isInner) {
    return (
      <Portal>
        <SheetModal {...props} ownWindow={false}>
          {children}
        </SheetModal>
      </Portal>
    );
  }
  return (
    <SheetModal {...props} isCovered={false} ownWindow>
      <IsInSheet value>
        <Portal.Host>
          <View aria-hidden={props.isCovered} style={styles.outermost}>
            {children}
          </View>
        </Portal.Host>
      </IsInSheet>
    </SheetModal>
  );
}

const styles = StyleSheet.create({ outermost: { flex: 1, pointerEvents: 'box-none' } });
