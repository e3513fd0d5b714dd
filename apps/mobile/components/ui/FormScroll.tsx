import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/theme';

/** Scrolls a field to the top of the form around it. */
export const RevealContext = createContext<(field: View) => void>(() => undefined);

/** The scrolling body of a screen or a sheet. */
export function FormScroll({ children, ...props }: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const reveal = (field: View): void =>
    field.measureLayout(content.current, (_x, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - space.md), animated: false }),
    );
  return (
    <ScrollView {...props} ref={scroll} innerViewRef={content} keyboardShouldPersistTaps="handled">
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
