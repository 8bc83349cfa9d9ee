import {formatBadgeCode, type Verdict} from '@badge/contract';

/** A well-formed code of the badge whose id repeats `letter`. */
export const codeOf = (letter: string, window = 60_000_000) => formatBadgeCode({badgeId: letter.repeat(16), window, signature: 'S'.repeat(26)});

export const validFor = (name: string): Verdict => ({
  result: 'valid',
  admit: true,
  holder: {name, role: 'student', status: 'active', portrait: null},
});
