import type {ReactElement} from 'react';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../styles/theme';

export function CardAndFace(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={180} viewBox="0 0 320 180">
      <G transform="rotate(-7 110 92)">
        <Rect x={20} y={36} width={180} height={114} rx={12} fill={colors.card} />
        <Rect x={34} y={56} width={52} height={66} rx={7} fill={colors.cardStrip} />
        <Circle cx={60} cy={81} r={12} fill={colors.card} />
        <Path d="M40 122a20 23 0 0 1 40 0Z" fill={colors.card} />
        <Path d="M102 64h66M102 82h48M102 100h58M38 136h46" stroke={colors.cardStrip} strokeWidth={6} strokeLinecap="round" />
      </G>
      <Ellipse cx={234} cy={90} rx={72} ry={88} fill={colors.screen} />
      <Ellipse cx={234} cy={90} rx={62} ry={78} fill="none" stroke={colors.violet} strokeWidth={8} strokeDasharray="2.4 6.8" />
      <Ellipse cx={234} cy={90} rx={50} ry={66} fill={colors.gradientStart} />
      <Path
        d="M216 74v9M252 74v9M235 86v14h-5M217 115q17 13 34 0"
        fill="none"
        stroke={colors.text}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
