export { TouchableRipple as Ripple } from 'react-native-paper';
