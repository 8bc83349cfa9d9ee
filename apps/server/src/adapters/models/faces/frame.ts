import type {Hint, Prompt} from '@badge/contract';
import {eyeState, type Lids, plainlyClosed, readLids} from './checks/eyes';
import {findOneFace} from './checks/oneFace';
import {isUnlit, qualityHint} from './checks/quality';
import {turnHint} from './checks/turn';
import type {Face} from './networks/locate';
import type {Networks} from './networks/network';
import {isFrontal} from './vision/landmarks';
import {decodePicture} from './vision/picture';

/** All that coaching needs of a frame. It cannot identify anyone. */
export interface Pose {
  yaw: number;
  lids: Lids;
}

/** `flaw` is what keeps the frame from being judged, whatever its prompt. */
export type Frame = {face: Face; pose: Pose; flaw?: Hint} | {face?: undefined; pose?: undefined; flaw: Hint};

export const readFrame = async (networks: Networks, jpeg: Buffer): Promise<Frame> => {
  const picture = await decodePicture(jpeg);
  const {face, problem} = await findOneFace(networks, picture);
  if (!face) return {flaw: problem === 'no_face' && isUnlit(picture) ? 'too_dark' : problem};
  return {face, pose: {yaw: face.yaw, lids: await readLids(networks, face)}, flaw: qualityHint(face)};
};

/** What the holder has to change for this pose to answer the prompt, if anything. */
export const poseHint = (prompt: Prompt, {yaw, lids}: Pose, straight?: Pose): Hint | undefined => {
  if (prompt === 'turn_left' || prompt === 'turn_right') return turnHint(prompt, yaw, straight?.yaw);
  if (!isFrontal(yaw)) return 'face_camera';
  if (prompt === 'look_straight') return plainlyClosed(lids) ? 'eyes_closed' : undefined;
  return eyeState(lids, straight?.lids) === 'open' ? 'eyes_open' : undefined;
};
