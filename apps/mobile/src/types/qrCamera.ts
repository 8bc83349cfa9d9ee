export type CameraState = 'starting' | 'on' | 'on_with_torch' | 'denied' | 'failed';

export interface QrCameraProps {
  /** False turns the camera off. */
  active: boolean;
  torch: boolean;
  /** Called for as long as a code is in view, many times a second. */
  onRead: (text: string) => void;
  onState: (state: CameraState) => void;
}
