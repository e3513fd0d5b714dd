// A browser runs the transition itself, and Reanimated's wrapper would only add to each redraw.
export { View as GlidingView } from 'react-native';
