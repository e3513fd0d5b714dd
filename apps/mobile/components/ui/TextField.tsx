import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput as NativeInput, StyleSheet, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, size, space } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { layout } from './layout';
import { View } from './View';

type InputProps =
  | 'inputMode'
  | 'multiline'
  | 'autoFocus'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'returnKeyType'
  | 'submitBehavior';

export interface TextFieldProps extends FieldProps, Pick<TextInputProps, InputProps> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  /** Buttons beside the input. */
  trailing?: ReactNode;
  ref?: Ref<Pick<NativeInput, 'focus'>>;
}

/** It has no `maxLength`, which would cut pasted text silently. Too long a text gets an error. */
export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, frameRef, onChange, onBlur, onSubmit, trailing, ref, ...input } =
    props;
  // In an inner sheet, `value` arrives a render late, and the old text would undo a half-made syllable.
  const [echo, setEcho] = useState<string | null>(null);
  const change = (text: string): void => {
    setEcho(text);
    onChange(text);
    queueMicrotask(() => setEcho(null));
  };
  return (
    <FieldFrame label={label} hint={hint} error={error} frameRef={frameRef}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextInput
            autoComplete="off"
            {...input}
            ref={ref as Ref<NativeInput>}
            value={echo ?? input.value}
            // iOS brings a field out from under the keyboard only if it does not scroll by itself.
            scrollEnabled={false}
            mode="outlined"
            dense
            aria-label={label}
            aria-invalid={error !== undefined}
            error={error !== undefined}
            onChangeText={change}
            onBlur={() => onBlur?.()}
            onSubmitEditing={() => onSubmit?.()}
            style={styles.input}
            contentStyle={input.multiline ? styles.lines : styles.line}
          />
        </View>
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Below 16, iOS Safari zooms the page when a field is focused.
  input: { backgroundColor: colors.panel, fontSize: 16 },
  line: { minHeight: size.touch, paddingHorizontal: space.md },
  lines: { minHeight: size.touch * 2, paddingHorizontal: space.md, paddingTop: space.md },
});
