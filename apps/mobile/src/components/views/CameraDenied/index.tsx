import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSettings} from '../../../utils/openSettings';
import {Button} from '../../buttons/Button';
import {Small} from '../../text/Text';
import {EmptyState} from '../States';

/** `reason` says what this screen needs the camera for. */
export function CameraDenied({reason, onRetry}: {reason: string; onRetry?: () => unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState icon="camera-off" title={t('camera_denied')} text={reason}>
      {openSettings ? <Button label={t('open_settings')} onPress={openSettings} /> : <Small center>{t('camera_denied_browser')}</Small>}
      {onRetry && <Button kind="outlined" label={t('retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
