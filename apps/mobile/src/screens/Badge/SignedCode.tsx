import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import {Spin} from '../../components/containers/Spin';
import {colors} from '../../styles/theme';

/** Every badge code is a QR of version 3. */
const MODULES = 29;
const QUIET_MODULES = 4;
const FOIL_WIDTH = 6;
/** Keeps the paper's round corners out of the quiet zone. */
const PAPER_EDGE = 3;
const FOIL = [colors.orange, colors.warning, colors.cardStrip, colors.violet, colors.gradientEnd] as const;

const Frame = styled.View<{$side: number}>`
  align-self: center;
  width: ${({$side}) => $side}px;
  height: ${({$side}) => $side}px;
  padding: ${FOIL_WIDTH}px;
  border-radius: 16px;
  overflow: hidden;
`;

const Paper = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${16 - FOIL_WIDTH}px;
  background-color: white;
`;

/** The code, black on white, in a frame of turning foil that a screenshot lacks. The foil stays outside the quiet zone. */
export const SignedCode = memo(function SignedCode({code, side}: {code: string; side: number}): ReactElement {
  const {t} = useTranslation();
  const across = MODULES + 2 * QUIET_MODULES;
  // Whole pixels to a module, so that no edge is grey.
  const pixels = Math.floor(((side - 2 * (FOIL_WIDTH + PAPER_EDGE)) * PixelRatio.get()) / across);
  const size = (pixels * across) / PixelRatio.get();
  return (
    <Frame $side={side}>
      <Spin testID="badge-foil" style={{position: 'absolute', inset: -side / 4}}>
        <LinearGradient colors={FOIL} locations={[0.2, 0.36, 0.5, 0.64, 0.8]} style={StyleSheet.absoluteFill} />
      </Spin>
      <Paper>
        <View testID="badge-qr" accessible role="img" aria-label={t('badge_code_label')}>
          <QRCode value={code} size={size} quietZone={(size * QUIET_MODULES) / MODULES} ecl="M" color="black" backgroundColor="white" />
        </View>
      </Paper>
    </Frame>
  );
});
