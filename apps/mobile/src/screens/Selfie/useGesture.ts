import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';

/** Goes from rest (0) to the pose (1), holds it, and starts again. With reduced motion it stays at the pose. */
export const useGesture = (): Animated.Value => {
  const [gesture] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  useEffect(() => {
    if (reduced) return gesture.setValue(1);
    const move = (toValue: number, delay: number, duration: number): Animated.CompositeAnimation =>
      Animated.timing(gesture, {toValue, delay, duration, easing: Easing.inOut(Easing.cubic), useNativeDriver: Platform.OS !== 'web'});
    const loop = Animated.loop(Animated.sequence([move(1, 150, 550), move(0, 1700, 300)]));
    loop.start();
    return () => loop.stop();
  }, [gesture, reduced]);
  return gesture;
};
