import { StyleSheet, View } from 'react-native';

/** By CSS, so that Reanimated can come with the bracket. */
export const Lift = ({ by, children }) => (
  <View style={[styles.eased, { transform: [{ translateY: -by }] }]}>{children}</View>
);

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform', transitionDuration: '200ms' },
});
