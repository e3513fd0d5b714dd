import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import type { Ink } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  outlined?: boolean;
  disabled?: boolean;
  /** Takes every tap of a quick run. */
  rapid?: boolean;
  ink?: Ink;
}

export function IconButton({ icon, label, outlined, ink, ...press }: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...press} style={[styles.button, outlined && styles.outlined]}>
      <Icon name={icon} size={22} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
});
