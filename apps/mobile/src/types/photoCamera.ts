import type {ReactElement} from 'react';

export interface PhotoCameraOptions {
  facing: 'front' | 'back';
  /** The longest side of a photo, in pixels. A small one is taken much faster. */
  maxSide: number;
  /** Turns the camera off, as does leaving the screen or the app. */
  off?: boolean;
}

export type CameraFault = 'denied' | 'broken';

export interface PhotoCameraHandle {
  ready: boolean;
  fault?: CameraFault;
  /** Fills its parent. The front camera's is a mirror. */
  preview: ReactElement | null;
  /** An upright JPEG, never mirrored, which the caller must discard. */
  take: () => Promise<string>;
  retry: () => void;
}
