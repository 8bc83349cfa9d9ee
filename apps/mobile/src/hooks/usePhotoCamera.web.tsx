import {useCallback, useEffect, useRef, useState} from 'react';
import type {CameraFault, PhotoCameraHandle, PhotoCameraOptions} from '../types/photoCamera';
import {CallError} from '../utils/CallError';
import {useInFront} from './useInFront';

const FILL = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;

const stop = (stream: MediaStream): void => stream.getTracks().forEach(track => track.stop());

const open = async (facing: PhotoCameraOptions['facing'], side: number): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({video: {facingMode: facing === 'front' ? 'user' : 'environment', width: {ideal: side}}});

const snapshotOf = (video: HTMLVideoElement, maxSide: number): Promise<Blob | null> => {
  const scale = Math.min(1, maxSide / Math.max(video.videoWidth, video.videoHeight));
  const canvas = Object.assign(document.createElement('canvas'), {width: video.videoWidth * scale, height: video.videoHeight * scale});
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.9));
};

/** expo-camera asks a browser for no size, and so gets 640 by 480, in which a card cannot be read. */
export const usePhotoCamera = ({facing, maxSide, off}: PhotoCameraOptions): PhotoCameraHandle => {
  const [ready, setReady] = useState(false);
  const [fault, setFault] = useState<CameraFault>();
  const video = useRef<HTMLVideoElement>(null);
  const on = useInFront() && !off && !fault;

  useEffect(() => {
    if (!on) return undefined;
    let closed = false;
    const opening = open(facing, maxSide);
    opening.then(
      stream => {
        if (closed || !video.current) return;
        video.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => setFault('broken'));
      },
      (error: Error) => setFault(error.name === 'NotAllowedError' ? 'denied' : 'broken'),
    );
    return () => {
      closed = true;
      setReady(false);
      opening.then(stop, () => undefined);
    };
  }, [on, facing, maxSide]);

  const take = useCallback(async () => {
    const photo = video.current && (await snapshotOf(video.current, maxSide));
    if (!photo) throw new CallError('no_photo');
    return URL.createObjectURL(photo);
  }, [maxSide]);

  const style = {...FILL, transform: facing === 'front' ? 'scaleX(-1)' : undefined};
  return {
    ready,
    fault,
    preview: on ? <video ref={video} aria-hidden autoPlay muted playsInline style={style} onPlaying={() => setReady(true)} /> : null,
    take,
    retry: () => setFault(undefined),
  };
};
