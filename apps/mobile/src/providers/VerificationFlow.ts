import {createActorContext} from '@xstate/react';
import {verificationMachine} from '../machines/verification';

export const VerificationFlow = createActorContext(verificationMachine);

/** Undefined where there is no step to go back to. */
export const useStepBack = (): (() => void) | undefined => {
  const flow = VerificationFlow.useActorRef();
  return VerificationFlow.useSelector(state => state.can({type: 'back'})) ? () => flow.send({type: 'back'}) : undefined;
};
