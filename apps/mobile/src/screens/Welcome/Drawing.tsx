import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {colors} from '../../styles/theme';

const VIOLET = 'url(#violet)';
const FINDER_CORNERS = [
  [0, 0],
  [38, 0],
  [0, 38],
] as const;
const MODULES = 'M25 0h7v7h-7zM25 14h7v14h-7zM0 25h14v7H0zM32 28h13v7H32zM51 25h7v14h-7zM25 39h7v19h-7zM38 42h7v7h-7zM45 51h13v7H45z';

/** The eight-pointed star of zellij tiles. */
function Star({x, y, size, ...paint}: {x: number; y: number; size: number; fill: string; stroke?: string}): ReactElement {
  const points = Array.from({length: 16}, (_, index) => {
    const radius = index % 2 ? size * 0.765 : size;
    return `${x + radius * Math.sin((index * Math.PI) / 8)} ${y + radius * Math.cos((index * Math.PI) / 8)}`;
  });
  return <Path d={`M${points.join('L')}Z`} strokeWidth={2.5} strokeLinejoin="round" {...paint} />;
}

function HangingBadge(): ReactElement {
  return (
    <G transform="translate(206 178) rotate(-9)">
      <Path d="M0 0C-6-90-70-150-60-330M0 0C10-100 30-190 110-300" stroke={colors.orange} strokeWidth={9} fill="none" />
      <Rect x={-68} y={6} width={136} height={204} rx={16} fill={colors.card} />
      <Path d="M-68 180H68v14a16 16 0 0 1-16 16H-52a16 16 0 0 1-16-16z" fill={colors.cardStrip} />
      <Rect x={-9} y={-10} width={18} height={32} rx={6} fill={colors.text} />
      <Circle cx={-34} cy={56} r={19} fill={colors.cardStrip} />
      <Path d="M-5 49h52M-5 63h32" stroke={colors.text} strokeWidth={6} strokeLinecap="round" />
      <Rect x={-39} y={89} width={78} height={78} rx={8} fill={colors.text} />
      <G transform="translate(-29 99)">
        {FINDER_CORNERS.map(([x, y]) => (
          <Rect key={`${x} ${y}`} x={x + 2.5} y={y + 2.5} width={15} height={15} rx={2} stroke={colors.ink} strokeWidth={5} fill="none" />
        ))}
        <Path d={MODULES} fill={colors.ink} />
      </G>
      <Path d="M32 195l6 6 12-12" stroke={colors.card} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" fill="none" />
    </G>
  );
}

/** A badge on its lanyard, among violet shapes. */
export function Drawing(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 520" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id="violet" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Path d="M0 0h124c14 62-10 96-50 112S22 170 0 186z" fill={VIOLET} />
        <Path d="M390 236c-58-8-92 34-98 90s-70 62-92 110c-14 32-4 62 14 84h176z" fill={VIOLET} />
        <Path d="M-10 250c60-46 104 0 84 56s-10 112 70 108 130 60 260 10" stroke={colors.text} strokeWidth={3} fill="none" />
        <Path d="M-14 436c56-10 104 30 108 98" stroke={VIOLET} strokeWidth={16} fill="none" />
        <Star x={326} y={152} size={42} fill="none" stroke={colors.text} />
        <Star x={326} y={152} size={22} fill={VIOLET} />
        <Star x={34} y={362} size={14} fill={colors.orange} />
        <Circle cx={98} cy={176} r={7} fill={colors.text} />
        <Circle cx={146} cy={468} r={13} fill={VIOLET} />
        <Circle cx={346} cy={340} r={9} fill={colors.text} />
        <HangingBadge />
      </Svg>
    </View>
  );
}
