import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

export function FieldFrame(props: FieldProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, children } = props;
  return (
    <View style={styles.frame}>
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
