import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { RevealContext } from './FormScroll';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  /** A refused form calls `focus` on its first bad field, which scrolls into view. */
  frameRef?: Ref<{ focus: () => void }>;
}

export function FieldFrame(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, frameRef, children } = props;
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(frameRef, () => ({ focus: () => frame.current && reveal(frame.current) }), [
    reveal,
  ]);
  return (
    <View ref={frame} style={styles.frame}>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="detail" ink="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" ink="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
