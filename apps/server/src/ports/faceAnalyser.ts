import type {Finding, Hint, Prompt} from '@badge/contract';

export type FaceMatch = 'match' | 'unsure' | 'mismatch';

/** The accepted frame of each prompt. A missed prompt has none. */
export type SelfieFrames = Partial<Record<Prompt, Buffer>>;

/** An accepted frame comes back re-encoded, ready to be stored. */
export type FrameCheck = {accepted: true; picture: Buffer} | {accepted: false; hint: Hint};

export interface SelfieJudgement {
  /** For each frame given: whether it shows its prompt really done. A tilted photo is no turn. */
  prompts: Partial<Record<Prompt, boolean>>;
  /** Left out with fewer than two faces to compare. */
  samePerson?: boolean;
  /** Left out with no frontal face to judge. */
  spoofSuspected?: boolean;
  livenessScore: number;
  /** The selfie against the card's portrait. Left out without a card. */
  face?: FaceMatch;
  /** What lowered the score. */
  findings: Finding[];
}

/** A square in a picture, in pixels. */
export interface PictureSquare {
  left: number;
  top: number;
  size: number;
}

export type PortraitCheck = {problem: 'no_face' | 'many_faces'} | {problem?: undefined; headAndShoulders: PictureSquare; match?: FaceMatch};

/** Pictures are upright JPEGs unless said otherwise. Nothing is kept: no face template is stored. */
export interface FaceAnalyser {
  /**
   * Coaches one frame, as the camera wrote it. Its answer never depends on an anti-spoof or identity finding.
   * `straight` is the accepted `look_straight` frame.
   */
  checkFrame(frame: {prompt: Prompt; picture: Buffer; straight?: Buffer}): Promise<FrameCheck | 'damaged'>;
  judgeSelfie(selfie: {frames: SelfieFrames; cardFront?: Buffer}): Promise<SelfieJudgement>;
  /** Finds the one face of a portrait and, given the verified face as `reference`, compares the two. */
  checkPortrait(portrait: {picture: Buffer; reference?: Buffer}): Promise<PortraitCheck>;
}
