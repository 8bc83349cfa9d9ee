import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CameraDenied} from '../../components/views/CameraDenied';
import {EmptyState} from '../../components/views/States';
import type {PhotoCameraHandle} from '../../types/photoCamera';

/** `reason` says what the screen needs the camera for. */
export function CameraTrouble({camera: {fault, retry}, reason}: {camera: PhotoCameraHandle; reason: string}): ReactElement {
  const {t} = useTranslation();
  if (fault === 'denied') return <CameraDenied reason={reason} onRetry={retry} />;
  return <EmptyState icon="camera-off" title={t('camera_failed')} text={t('photo_no_camera_advice')} action={{label: t('retry'), onPress: retry}} />;
}
