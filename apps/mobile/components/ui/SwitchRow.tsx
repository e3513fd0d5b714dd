import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  isOn: boolean;
  onToggle: () => void;
}

// `inert` keeps the browser's own input out of the keyboard's way.
const UNREACHABLE = { 'aria-hidden': true, inert: true };

/** The whole row is the control, as the system's switch is smaller than a thumb. */
export function SwitchRow({ isOn, onToggle, ...row }: Props): ReactNode {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={onToggle}>
      <Row
        {...row}
        trailing={
          <View {...UNREACHABLE} style={styles.picture}>
            <Switch value={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
