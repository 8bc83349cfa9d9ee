import {type Badge, formatBadgeCode, type Verdict, windowAt} from '@badge/contract';

/** A well-formed code of the badge whose id repeats `letter`. */
export const codeOf = (letter: string, window = 60_000_000) => formatBadgeCode({badgeId: letter.repeat(16), window, signature: 'S'.repeat(26)});

export const validFor = (name: string): Verdict => ({
  result: 'valid',
  admit: true,
  holder: {name, role: 'student', status: 'active', portrait: null},
});

export const BADGE: Badge = {
  id: 'A'.repeat(16),
  status: 'active',
  kycStatus: 'approved',
  name: 'SALMA EL FICTIFI',
  role: 'student',
  institution: 'Demo',
  issuedAt: '2027-01-01T00:00:00.000Z',
  validUntil: '2027-08-31',
  portrait: 'data:image/jpeg;base64,',
};

export const batchNow = () => ({
  serverTime: new Date().toISOString(),
  windows: Array.from({length: 20}, (_, ahead) => windowAt(Date.now()) + ahead).map(window => ({window, code: codeOf('A', window)})),
});
