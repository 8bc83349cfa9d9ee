import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StepHeader} from '../../components/bars/StepHeader';
import {Button, ButtonRow} from '../../components/buttons/Button';
import {Screen} from '../../components/containers/Screen';
import {toastError} from '../../components/messages/Toast';
import {EmptyState} from '../../components/views/States';
import {SIGN_UP_STEPS, SignUpFlow} from '../../providers/SignUpFlow';
import {setBiometricUnlock} from '../../store/preferenceActions';

export function BiometricOffer(): ReactElement {
  const {t} = useTranslation();
  const flow = SignUpFlow.useActorRef();
  const settle = (): void => flow.send({type: 'biometricsSettled'});
  const turnOn = (): Promise<unknown> => setBiometricUnlock(true).then(on => on && settle(), toastError);
  const footer = (
    <ButtonRow>
      <Button kind="outlined" label={t('not_now')} onPress={settle} />
      <Button label={t('biometric_offer_accept')} onPress={turnOn} />
    </ButtonRow>
  );
  return (
    <Screen header={<StepHeader step={3} steps={SIGN_UP_STEPS} title={t('biometric_offer_title')} />} footer={footer}>
      <EmptyState icon="unlock" title={t('unlock_with_biometrics')} text={t('biometric_offer_description')} />
    </Screen>
  );
}
