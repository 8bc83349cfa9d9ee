/** Shows a browser's camera in the video, until the signal. */
export const openCamera = async (video: HTMLVideoElement, wanted: MediaTrackConstraints, signal: AbortSignal): Promise<MediaStreamTrack> => {
  const stream = await navigator.mediaDevices.getUserMedia({video: wanted});
  const track = stream.getVideoTracks()[0] as MediaStreamTrack;
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  video.srcObject = stream;
  return track;
};

export const isDenial = (error: unknown): boolean => error instanceof DOMException && error.name === 'NotAllowedError';

export const COVER = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'} as const;
