import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../styles/theme';

const RADIUS = 22;
const ARM = 26;
/** Enough for the title to be read over a white wall. */
const DIMMING = 0.85;

interface ViewfinderProps {
  width: number;
  height: number;
  side: number;
  busy: boolean;
}

/** Dims the camera round a square in its middle, whose corners turn orange while a code is checked. */
export const Viewfinder = memo(function Viewfinder({width, height, side, busy}: ViewfinderProps): ReactElement {
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  const [right, bottom] = [left + side, top + side];
  const turn = `A${RADIUS} ${RADIUS} 0 0 1`;
  // Clockwise from the top left: where each corner starts, its curve, and the arms before and after it.
  const corners = [
    {from: `${left} ${top + RADIUS}`, to: `${left + RADIUS} ${top}`, before: `0 ${ARM}`, after: `h${ARM}`},
    {from: `${right - RADIUS} ${top}`, to: `${right} ${top + RADIUS}`, before: `${-ARM} 0`, after: `v${ARM}`},
    {from: `${right} ${bottom - RADIUS}`, to: `${right - RADIUS} ${bottom}`, before: `0 ${-ARM}`, after: `h${-ARM}`},
    {from: `${left + RADIUS} ${bottom}`, to: `${left} ${bottom - RADIUS}`, before: `${ARM} 0`, after: `v${-ARM}`},
  ];
  const square = corners.map(({from, to}, index) => `${index ? 'L' : 'M'}${from}${turn} ${to}`).join('');
  const brackets = corners.map(({from, to, before, after}) => `M${from}m${before}L${from}${turn} ${to}${after}`).join('');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={`M0 0H${width}V${height}H0Z${square}Z`} fillRule="evenodd" fill={colors.screen} fillOpacity={DIMMING} />
        <Path d={brackets} fill="none" stroke={busy ? colors.orange : colors.text} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
});
