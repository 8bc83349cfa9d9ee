import type {Verdict} from '@badge/contract';

/** What a scan came to. Each kind has a colour, an icon, a word and a cue of its own. */
export type Outcome = {scanId: string} & ({kind: 'valid' | 'warning' | 'refused'; verdict: Verdict} | {kind: 'unverified'; error: unknown});
export type OutcomeKind = Outcome['kind'];

export const kindOf = ({result, previous}: Verdict): Exclude<OutcomeKind, 'unverified'> => {
  if (result !== 'valid') return 'refused';
  return previous ? 'warning' : 'valid';
};

/** A green is the shortest, so that the next person cannot pass on it. The others have to be read. */
export const SHOWN_MS: Record<OutcomeKind, number> = {valid: 3000, warning: 5000, refused: 6000, unverified: 6000};
