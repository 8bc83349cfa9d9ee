import type {FaceMatch} from '../../../../ports/faceAnalyser';

/** Likeness from which two faces match, and under which they are two people. Between them a reviewer decides. */
export interface Bar {
  match: number;
  mismatch: number;
}

/** Frames taken seconds apart, but at different angles. */
export const ACROSS_FRAMES: Bar = {match: 0.4, mismatch: 0.15};
/** Frontal pictures taken on different days. */
export const ACROSS_PICTURES: Bar = {match: 0.5, mismatch: 0.2};

export const gradeLikeness = (likeness: number, {match, mismatch}: Bar): FaceMatch => {
  if (likeness >= match) return 'match';
  return likeness < mismatch ? 'mismatch' : 'unsure';
};
