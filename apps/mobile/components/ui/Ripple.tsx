import { TouchableRipple } from 'react-native-paper';

// Paper's Babel plugin trims imports only. A re-export would bundle all of Paper.
export const Ripple = TouchableRipple;
