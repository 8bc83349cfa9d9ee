import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Strong} from '../../text/Text';

const SIZE = 38;
const STROKE = 3.5;
const RING = {cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none'};
const LENGTH = 2 * Math.PI * RING.r;
const FROM_THE_TOP = [StyleSheet.absoluteFill, {transform: [{rotate: '-90deg'}]}];

const Frame = styled.View`
  width: ${SIZE}px;
  height: ${SIZE}px;
  justify-content: center;
`;

/** Empties clockwise as `seconds` runs down from `of`. For a light ground. */
export function CountdownRing({seconds, of, label}: {seconds: number; of: number; label: string}): ReactElement {
  const spent = LENGTH * Math.max(0, 1 - seconds / of);
  return (
    <Frame accessible role="timer" aria-label={label}>
      <Svg width={SIZE} height={SIZE} style={FROM_THE_TOP}>
        <Circle {...RING} stroke={colors.ink} strokeOpacity={0.15} />
        <Circle {...RING} stroke={colors.card} strokeLinecap="round" strokeDasharray={[LENGTH, LENGTH]} strokeDashoffset={-spent} />
      </Svg>
      <Strong center tone="ink" maxFontSizeMultiplier={1.2}>
        {seconds}
      </Strong>
    </Frame>
  );
}
