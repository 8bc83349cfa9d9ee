import {type ReactElement, useEffect, useState} from 'react';
import {Animated, Easing, type ViewProps} from 'react-native';

const TURN_MS = 3000;

/** Turns its children without end, off the JavaScript thread. */
export function Spin({style, ...props}: ViewProps): ReactElement {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(Animated.timing(turn, {toValue: 1, duration: TURN_MS, easing: Easing.linear, useNativeDriver: true}));
    loop.start();
    return () => loop.stop();
  }, [turn]);
  return (
    <Animated.View {...props} style={[style, {transform: [{rotate: turn.interpolate({inputRange: [0, 1], outputRange: ['0deg', '360deg']})}]}]} />
  );
}
