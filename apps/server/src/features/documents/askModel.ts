import {describeFault, isOutage} from '../../errors/faults';
import {Refusal} from '../../errors/refusal';
import type {Services} from '../../ports/services';

/** Undefined when the model failed, which is logged. What will pass, such as a full queue or an absent database, is still thrown. */
export const tryModel = <T>({log}: Services, answer: Promise<T>): Promise<T | undefined> =>
  answer.catch((error: unknown) => {
    if (error instanceof Refusal || isOutage(error)) throw error;
    log.error({fault: describeFault(error)}, 'model failed');
    return undefined;
  });

/** For an answer that a request cannot do without. */
export const askModel = async <T>(services: Services, answer: Promise<T>): Promise<T> => {
  const answered = await tryModel(
    services,
    answer.then(value => ({value})),
  );
  if (!answered) throw new Refusal(503, 'model_failed', 'The picture could not be examined. Try again, or ask for a person.', 2);
  return answered.value;
};
