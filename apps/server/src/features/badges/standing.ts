import type {Standing} from '@badge/contract';
import type {badges} from '../../database/schema';

export type StandingFacts = Pick<typeof badges.$inferSelect, 'status' | 'validUntil'> & {institutionActive: boolean};

/** A badge's stored status, narrowed by its institution and by today's campus date. */
export const standingOf = ({status, validUntil, institutionActive}: StandingFacts, today: string): Standing => {
  if (status !== 'active') return status;
  if (!institutionActive) return 'inactive';
  return validUntil < today ? 'lapsed' : 'active';
};
