import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

/** Springs its children up `by` so many points. */
export function Lift({ by, children }) {
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(-by) }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
