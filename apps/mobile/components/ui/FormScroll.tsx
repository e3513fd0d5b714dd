import { createContext, type ReactNode, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { space } from '@/constants/theme';

interface Form {
  /** The fields that show an error. */
  badFields: Set<View>;
  /** Scrolls to the highest of those and this one, whose error may not be drawn yet. */
  reveal: (field: View) => Promise<void>;
}

export const FormScrollContext = createContext<Form | null>(null);

/** The scrolling body of a screen or a sheet. */
export function FormScroll({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [badFields] = useState(() => new Set<View>());
  const topOf = (field: View): Promise<number> =>
    new Promise((resolve) => {
      if (content.current) field.measureLayout(content.current, (_x, y) => resolve(y));
    });
  const reveal = async (field: View): Promise<void> => {
    const top = Math.min(...(await Promise.all([field, ...badFields].map(topOf))));
    scroll.current?.scrollTo({ y: Math.max(0, top - space.md), animated: false });
  };
  return (
    <ScrollView {...props} ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FormScrollContext value={{ badFields, reveal }}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}
