import { type ReactNode, type Ref, use, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { FormScrollContext } from './FormScroll';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
  /** A refused form calls `focus` on a bad field, and the first error scrolls into view. */
  frameRef?: Ref<{ focus: () => void }>;
}

export function FieldFrame(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, frameRef, children } = props;
  const frame = useRef<View>(null);
  const form = use(FormScrollContext);
  useImperativeHandle(
    frameRef,
    () => ({ focus: () => frame.current && form?.reveal(frame.current) }),
    [form],
  );
  useLayoutEffect(() => {
    const field = frame.current;
    if (!error || !field) return;
    form?.badFields.add(field);
    return () => void form?.badFields.delete(field);
  }, [error, form]);
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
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
