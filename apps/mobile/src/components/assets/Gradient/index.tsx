import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {gradient} from '../../../styles/theme';

/** Fills its parent with the violet gradient. */
export function Gradient(): ReactElement {
  return <LinearGradient colors={gradient} start={{x: 0, y: 0}} end={{x: 1, y: 0}} style={StyleSheet.absoluteFill} />;
}
