import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {PageHeader} from '../../components/bars/PageHeader';
import {Fill, Gutter} from '../../components/containers/Layout';
import {ReaderInput} from '../../components/fields/ReaderInput';
import {Bounded} from '../../components/text/Bounded';
import {CameraDenied} from '../../components/views/CameraDenied';
import {QrCamera} from '../../components/views/QrCamera';
import {EmptyState} from '../../components/views/States';
import {useIdleLimit} from '../../handlers/idleLock';
import {useStayAwake} from '../../hooks/useDisplay';
import {useInFront} from '../../hooks/useInFront';
import {colors, sizes} from '../../styles/theme';
import type {CameraState} from '../../types/qrCamera';
import {Progress} from './Progress';
import {Toolbar, TOOLBAR_HEIGHT} from './Toolbar';
import {useMute} from './useMute';
import {useScanner} from './useScanner';
import {VerdictView} from './VerdictView';
import {Viewfinder} from './Viewfinder';

const TOOLBAR_MARGIN = 16;
const GROW = {flexGrow: 1};
const OVER_DEAD_CAMERA = {backgroundColor: colors.screen};

const Ground = styled(Fill)`
  overflow: hidden;
  background-color: ${colors.screen};
`;

const Page = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: ${sizes.column}px;
`;

const Dock = styled(Gutter)`
  position: absolute;
  align-self: center;
  width: 100%;
  max-width: ${sizes.column}px;
`;

export function Scanner(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [{width, height}, setSize] = useState<{width: number; height: number}>(useWindowDimensions());
  const inFront = useInFront();
  const [muted, toggleMute] = useMute();
  const [torch, setTorch] = useState(false);
  const [camera, setCamera] = useState<CameraState>('starting');
  const [attempt, setAttempt] = useState(0);
  const {phase, outcome, total, read, hold, release} = useScanner({inFront, muted});
  useIdleLimit(Infinity);
  useStayAwake();

  const restartCamera = (): void => {
    setCamera('starting');
    setAttempt(attempt + 1);
  };
  const blind = camera === 'denied' || camera === 'failed';
  const shown = phase === 'showing' || phase === 'held' ? outcome : null;
  const clear = {top: insets.top, bottom: insets.bottom + TOOLBAR_HEIGHT + TOOLBAR_MARGIN + 8};

  return (
    <Ground onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}>
      <QrCamera key={attempt} active={inFront} torch={torch} onRead={read} onState={setCamera} />
      {inFront && <ReaderInput onRead={read} />}
      {!blind && (
        <Viewfinder width={width} height={height} side={Math.min(width * 0.74, height * 0.44, 380)} busy={phase === 'checking' || phase === 'slow'} />
      )}

      <View
        aria-hidden={shown !== null}
        style={[StyleSheet.absoluteFill, blind && OVER_DEAD_CAMERA, {paddingTop: clear.top, paddingBottom: clear.bottom + 4}]}
      >
        <Page>
          {blind ? (
            <ScrollView contentContainerStyle={GROW} keyboardShouldPersistTaps="always">
              <PageHeader title={t('scan_title')} account />
              {camera === 'denied' ? (
                <CameraDenied reason={t('scan_camera_reason')} onRetry={restartCamera} />
              ) : (
                <EmptyState
                  icon="camera-off"
                  title={t('camera_failed')}
                  text={t('scan_camera_failed_advice')}
                  action={{label: t('retry'), onPress: restartCamera}}
                />
              )}
            </ScrollView>
          ) : (
            <Fill>
              <Bounded>
                <PageHeader title={t('scan_title')} description={t('scan_aim')} account />
              </Bounded>
            </Fill>
          )}
          <Bounded>
            <Gutter>{!shown && <Progress phase={phase} last={outcome} />}</Gutter>
          </Bounded>
        </Page>
      </View>

      <Bounded>
        {shown && <VerdictView key={shown.scanId} outcome={shown} held={phase === 'held'} clear={clear} onHold={hold} onRelease={release} />}

        <Dock style={{bottom: insets.bottom + TOOLBAR_MARGIN}}>
          <Toolbar
            total={total}
            mute={{on: muted, toggle: toggleMute}}
            torch={camera === 'on_with_torch' ? {on: torch, toggle: () => setTorch(!torch)} : undefined}
          />
        </Dock>
      </Bounded>
    </Ground>
  );
}
