import {type BarcodeSettings, CameraView, useCameraPermissions} from 'expo-camera';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import type {QrCameraProps} from '../../../types/qrCamera';

const QR_ONLY: BarcodeSettings = {barcodeTypes: ['qr']};

/** Fills its parent with the back camera. It asks for the permission once, when it is mounted. */
export function QrCamera({active, torch, onRead, onState}: QrCameraProps): ReactElement | null {
  const [permission, , checkPermission] = useCameraPermissions({request: true});
  const denied = permission?.status === 'denied';

  useEffect(() => {
    if (denied) onState('denied');
  }, [denied, onState]);

  // The guard may be back from the phone's settings.
  useEffect(() => {
    if (active && denied) void checkPermission();
  }, [active, denied, checkPermission]);

  if (!active || !permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({data}) => onRead(data ?? '')}
      onCameraReady={() => onState('on_with_torch')}
      onMountError={() => onState('failed')}
    />
  );
}
