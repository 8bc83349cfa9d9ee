import type {FaceMatch} from '../../../../ports/faceAnalyser';
import {likeness, type Template} from '../networks/identify';
import {isFrontal} from '../vision/landmarks';

const MATCH = 0.5;
/** Between frames of one sitting only: likeness falls as a head turns, for its owner and for strangers alike. */
const TURNED_MATCH = 0.4;
/** Between this and a match, a reviewer decides. */
const MISMATCH = 0.15;

export const compareFaces = (a: Template, b: Template, match = MATCH): FaceMatch => {
  const value = likeness(a, b);
  if (value >= match) return 'match';
  return value < MISMATCH ? 'mismatch' : 'unsure';
};

const WORST_FIRST = ['mismatch', 'unsure', 'match'] as const;

/** Holds every frame's face against the first, which is the one matched to the card. Unknown with fewer than two. */
export const samePerson = ([first, ...others]: readonly Template[]): FaceMatch | undefined => {
  if (!first) return undefined;
  const grades = others.map(other => compareFaces(first, other, isFrontal(first.yaw) && isFrontal(other.yaw) ? MATCH : TURNED_MATCH));
  return WORST_FIRST.find(grade => grades.includes(grade));
};
