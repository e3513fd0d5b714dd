import Animated from 'react-native-reanimated';

/** A view whose style may name a CSS transition. */
export const GlidingView = Animated.View;
