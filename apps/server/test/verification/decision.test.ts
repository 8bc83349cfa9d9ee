import {FINDINGS} from '@badge/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {decide} from '../../src/features/verification/decision';
import {fullName, matchesCard} from '../../src/features/verification/names';

const today = '2027-01-06';
const decideWith = ({idExpiry = '2031-05-06', ocrConfidence = 0.97, livenessScore = 0.97, face = 'match', findings = [], doubts = []}) =>
  decide({today, card: {idExpiry, ocrConfidence}, selfie: {livenessScore, face, findings}, doubts});

describe('the decision', () => {
  test.each([
    [{}, 'approved', [], undefined],
    [{ocrConfidence: 0.85, livenessScore: 0.8, idExpiry: today}, 'approved', [], undefined],
    [{ocrConfidence: 0.849}, 'manual_review', ['card_unclear'], 'needs_person'],
    [{ocrConfidence: 0.6, livenessScore: 0.6}, 'manual_review', ['card_unclear', 'liveness_low'], 'needs_person'],
    [{livenessScore: 0.7, findings: ['prompt_missed']}, 'manual_review', ['prompt_missed'], 'needs_person'],
    [{face: 'unsure'}, 'manual_review', ['face_unsure'], 'needs_person'],
    [{face: 'mismatch'}, 'manual_review', ['face_mismatch'], 'needs_person'],
    [{doubts: ['duplicate_id']}, 'manual_review', ['duplicate_id'], 'needs_person'],
    [{ocrConfidence: 0.599}, 'rejected', ['card_unclear'], 'card_unclear'],
    [{livenessScore: 0.599, doubts: ['duplicate_id']}, 'rejected', ['liveness_low', 'duplicate_id'], 'selfie_failed'],
    [{livenessScore: NaN}, 'rejected', ['liveness_low'], 'selfie_failed'],
    [{idExpiry: '2027-01-05', livenessScore: 0}, 'rejected', ['id_expired', 'liveness_low'], 'id_expired'],
  ])('%j is %s', (facts, decision, reasons, holderReason) => {
    expect(decideWith(facts)).toEqual({decision, reasons, holderReason});
  });

  test('approves exactly when every fact is there and good', () => {
    const score = fc.constantFrom(undefined, 0.3, 0.7, 0.9, 1);
    const findings = fc.array(fc.constantFrom(...FINDINGS), {maxLength: 1});
    const facts = fc.record({
      card: fc.record({idExpiry: fc.constantFrom(undefined, '2020-01-01', '2030-01-01'), ocrConfidence: score}),
      selfie: fc.record({livenessScore: score, face: fc.constantFrom(undefined, 'match', 'unsure', 'mismatch'), findings}),
      doubts: findings,
    });
    const holds = ({card, selfie, doubts}) => {
      const scoresPass = card.ocrConfidence >= 0.85 && selfie.livenessScore >= 0.8;
      const good = scoresPass && card.idExpiry === '2030-01-01' && selfie.face === 'match' && selfie.findings.length + doubts.length === 0;
      return (decide({today, card, selfie, doubts}).decision === 'approved') === good;
    };
    fc.assert(fc.property(facts, holds), {seed: 1, numRuns: 5000});
  });
});

describe('a corrected name', () => {
  const card = {fields: {surname: 'AIT ELHAJ', givenNames: 'MHAMED'}, nameReadings: {surnames: ['AIT ELHAI'], givenNames: []}};

  test.each([
    ['Aït El-Haj', 'M’hamed', true],
    ['ai\u0308t  el haj', "M'Hamed", true],
    ['AIT ELHAI', 'MHAMED', true],
    ['AIT ELHAJ', 'MOHAMED', false],
    ['MHAMED', 'AIT ELHAJ', false],
    ['AIT ELHAJ 2', 'MHAMED', false],
    ['AIT ELHAJ ✔', 'MHAMED', false],
    ['\u202eAIT ELHAJ', 'MHAMED', false],
    ['A\u0301\u0301\u0301\u0301IT ELHAJ', 'MHAMED', false],
  ])('%j, %j matches the card: %s', (surname, givenNames, matches) => {
    expect(matchesCard({surname, givenNames}, card)).toBe(matches);
  });

  test('is one line on the badge', () => {
    expect(fullName({surname: 'Ai\u0308t\n El Haj', givenNames: 'Sara'})).toBe('Sara Aït El Haj');
  });
});
