import type {ReactElement} from 'react';
import type {SnapshotFrom} from 'xstate';
import type {verificationMachine} from '../machines/verification';
import {useStepBack, VerificationFlow} from '../providers/VerificationFlow';
import {CardBack, CardFront} from '../screens/CardCapture';
import {CardFields} from '../screens/CardFields';
import {CardRefused} from '../screens/CardRefused';
import {Selfie} from '../screens/Selfie';
import {VerificationConsent} from '../screens/VerificationConsent';
import {VerificationIntro} from '../screens/VerificationIntro';
import {VerificationStatus} from '../screens/VerificationStatus';
import {VerificationWait} from '../screens/VerificationWait';
import {FlowNavigator} from './FlowNavigator';

const SCREENS = {
  intro: VerificationIntro,
  consent: VerificationConsent,
  front: CardFront,
  back: CardBack,
  refused: CardRefused,
  fields: CardFields,
  selfie: Selfie,
  status: VerificationStatus,
  wait: VerificationWait,
};

const screenFor = (state: SnapshotFrom<typeof verificationMachine>): keyof typeof SCREENS =>
  state.matches({reading: 'refused'})
    ? 'refused'
    : ((['intro', 'consent', 'front', 'back', 'fields', 'selfie', 'status'] as const).find(step => state.matches(step)) ?? 'wait');

function CurrentStep(): ReactElement {
  const goBack = useStepBack();
  return <FlowNavigator screens={SCREENS} current={VerificationFlow.useSelector(screenFor)} onBack={goBack} />;
}

export function VerificationStack(): ReactElement {
  return (
    <VerificationFlow.Provider>
      <CurrentStep />
    </VerificationFlow.Provider>
  );
}
