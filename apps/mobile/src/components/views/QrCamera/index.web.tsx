import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {QrCameraProps} from '../../../types/qrCamera';
import {COVER, isDenial, openCamera} from '../../../utils/browserCamera';
import {loadDecoder, watchForCodes} from './webDecoder';

// expo-camera looks at three frames a second in a browser, and takes its decoder from a CDN. This looks at every frame.

const BACK_CAMERA = {facingMode: 'environment', width: 1280, height: 720};

const hasTorch = (track: MediaStreamTrack): boolean => (track.getCapabilities() as {torch?: boolean}).torch === true;

function LiveCamera({torch, onRead, onState}: Omit<QrCameraProps, 'active'>): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const read = useEffectEvent(onRead);
  const report = useEffectEvent(onState);

  useEffect(() => {
    const video = videoRef.current as HTMLVideoElement;
    const running = new AbortController();
    const fail = (error: unknown): void => {
      if (running.signal.aborted) return;
      running.abort();
      report(isDenial(error) ? 'denied' : 'failed');
    };
    Promise.all([openCamera(video, BACK_CAMERA, running.signal), loadDecoder()])
      .then(([opened]) => {
        // Unplugged, or taken by another app.
        opened.addEventListener('ended', fail);
        setTrack(opened);
        report(hasTorch(opened) ? 'on_with_torch' : 'on');
        return watchForCodes(video, text => read(text), running.signal);
      })
      .catch(fail);
    return () => running.abort();
  }, []);

  useEffect(() => {
    if (track && hasTorch(track)) track.applyConstraints({advanced: [{torch} as MediaTrackConstraintSet]}).catch(() => report('on'));
  }, [track, torch]);

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden style={COVER} />;
}

export function QrCamera({active, ...props}: QrCameraProps): ReactElement | null {
  return active ? <LiveCamera {...props} /> : null;
}
