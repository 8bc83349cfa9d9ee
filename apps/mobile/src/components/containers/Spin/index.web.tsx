import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

// In a browser, Animated would run JavaScript for every frame.
const styles = StyleSheet.create({
  turning: {
    animationKeyframes: [{from: {transform: 'rotate(0deg)'}, to: {transform: 'rotate(360deg)'}}],
    animationDuration: '3s',
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});

export function Spin({style, ...props}: ViewProps): ReactElement {
  return <View {...props} style={[style, styles.turning]} />;
}
