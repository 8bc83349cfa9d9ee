import {type Prompt, PROMPTS} from '@badge/contract';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, type LayoutChangeEvent, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Gradient} from '../../components/assets/Gradient';
import {Icon} from '../../components/assets/Icon';
import {Direction} from '../../components/containers/Direction';
import {colors} from '../../styles/theme';
import {roundedBox} from '../../utils/roundedBox';
import {Coach, SIDE} from './Coach';
import {ProgressRing, type RingProgress} from './ProgressRing';
import {ARROW_SIZE, COACH_SIZE, OVAL, STAGE} from './stageGeometry';
import {useGesture} from './useGesture';

const MAX_SCALE = 1.15;
const MASK = `M0 0H${STAGE.width}V${STAGE.height}H0Z${roundedBox(OVAL, {width: 2 * OVAL.rx, height: 2 * OVAL.ry, radius: OVAL.ry})}`;

const styles = StyleSheet.create({
  room: {flex: 1, minHeight: 190, alignItems: 'center', justifyContent: 'center'},
  placed: {position: 'absolute'},
  lens: {position: 'absolute', top: '3%', bottom: '9%', start: '3%', end: '3%', overflow: 'hidden', backgroundColor: colors.panel},
  disc: {position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 4, borderColor: colors.screen},
});

const discAt = (x: number, y: number, size: number, scale: number): ViewStyle => ({
  ...styles.disc,
  start: (x - size / 2) * scale,
  top: (y - size / 2) * scale,
  width: size * scale,
  height: size * scale,
  borderRadius: (size * scale) / 2,
});

function Arrow({side, scale}: {side: -1 | 1; scale: number}): ReactElement {
  const translateX = useGesture().interpolate({inputRange: [0, 1], outputRange: [-side * 14 * scale, 0]});
  const place = discAt(OVAL.x + side * OVAL.rx, OVAL.y, ARROW_SIZE, scale);
  return (
    <Animated.View testID="turn-arrow" style={[place, {backgroundColor: colors.text, transform: [{translateX}]}]}>
      <Icon name={side < 0 ? 'arrow-left' : 'arrow-right'} size={30 * scale} color={colors.ink} />
    </Animated.View>
  );
}

interface StageProps extends RingProgress {
  preview: ReactNode;
  /** What the coach shows: a prompt, or how the last one went. */
  cue: Prompt | 'seen' | 'not_seen';
}

/** The holder's face in an oval, with the progress around it and the coach below. */
export function Stage({preview, cue, ...progress}: StageProps): ReactElement {
  const {t} = useTranslation();
  const [scale, setScale] = useState(1);
  const fit = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    setScale(Math.min(MAX_SCALE, layout.width / STAGE.width, layout.height / STAGE.height));
  const coachPlace = discAt(OVAL.x, OVAL.y + OVAL.ry + 4, COACH_SIZE, scale);
  const over = cue === 'seen' || cue === 'not_seen';
  const side = over ? 0 : SIDE[cue];
  const done = progress.results.length;
  return (
    <View style={styles.room} onLayout={fit}>
      <Direction
        value="ltr"
        accessible
        role="progressbar"
        aria-label={t('selfie_progress', {done, total: PROMPTS.length})}
        aria-valuemin={0}
        aria-valuemax={PROMPTS.length}
        aria-valuenow={done}
        style={[styles.placed, {width: STAGE.width * scale, height: STAGE.height * scale}]}
      >
        <View style={styles.lens}>{preview}</View>
        <Svg width="100%" height="100%" viewBox={`0 0 ${STAGE.width} ${STAGE.height}`} style={StyleSheet.absoluteFill}>
          <Path d={MASK} fillRule="evenodd" fill={colors.screen} />
          <ProgressRing {...progress} />
        </Svg>
        {side !== 0 && <Arrow key={side} side={side} scale={scale} />}
        {over ? (
          <View style={[coachPlace, {backgroundColor: cue === 'seen' ? colors.success : colors.warning}]}>
            <Icon name={cue === 'seen' ? 'check' : 'eye-off'} size={40 * scale} color={colors.ink} />
          </View>
        ) : (
          <View style={coachPlace}>
            <Gradient />
            <Coach key={cue} prompt={cue} size={COACH_SIZE * scale} />
          </View>
        )}
      </Direction>
    </View>
  );
}
