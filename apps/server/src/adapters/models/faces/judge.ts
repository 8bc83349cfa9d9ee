import {type Prompt, PROMPTS} from '@badge/contract';
import type {FaceAnalyser, FaceMatch, SelfieJudgement} from '../../../ports/faceAnalyser';
import {findCardPortrait} from './card';
import {gradeDepth, reliefOf} from './checks/depth';
import {eyeState} from './checks/eyes';
import {liveProbability} from './checks/passive';
import {isCopy} from './checks/reuse';
import {ACROSS_FRAMES, ACROSS_PICTURES, gradeLikeness} from './checks/samePerson';
import {isFrontal} from './checks/turn';
import {type Frame, poseHint, readFrame} from './frame';
import {likeness, type Template, templateOf} from './networks/identify';
import type {Face} from './networks/locate';
import type {Networks} from './networks/network';
import {type Evidence, type Outcome, scoreLiveness, suspectsSpoof} from './score';
import {mean} from './vision/geometry';

type Frames = Partial<Record<Prompt, Frame>>;

const DEPTH_OUTCOME = {solid: 'done', flat: 'flat', unsure: 'depth_unsure'} as const;

const outcomeOf = (prompt: Prompt, {face, pose, flaw}: Frame, straight?: Frame): Outcome => {
  if (!face || flaw || poseHint(prompt, pose, straight?.pose)) return 'missed';
  if (prompt === 'look_straight') return 'done';
  if (prompt === 'blink') return eyeState(pose.lids, straight?.pose?.lids) === 'closed' ? 'done' : 'eyes_unsure';
  return DEPTH_OUTCOME[straight?.face ? gradeDepth(reliefOf(straight.face, face)) : 'unsure'];
};

const outcomesOf = (frames: Frames): Evidence['outcomes'] => {
  const outcomes: Evidence['outcomes'] = {};
  for (const prompt of PROMPTS) {
    const frame = frames[prompt];
    if (frame) outcomes[prompt] = outcomeOf(prompt, frame, frames.look_straight);
  }
  const [left, right] = [frames.turn_left?.face, frames.turn_right?.face];
  if (left && right && isCopy(left, right, true)) outcomes.turn_left = outcomes.turn_right = 'copied';
  return outcomes;
};

const matchCard = async (networks: Networks, cardFront: Buffer, selfie?: Template): Promise<FaceMatch> => {
  const portrait = selfie && (await findCardPortrait(networks, cardFront));
  return portrait ? gradeLikeness(likeness(selfie, await templateOf(networks, portrait)), ACROSS_PICTURES) : 'unsure';
};

export const judgeSelfie = async (networks: Networks, selfie: Parameters<FaceAnalyser['judgeSelfie']>[0]): Promise<SelfieJudgement> => {
  const frames: Frames = {};
  for (const prompt of PROMPTS) {
    const jpeg = selfie.frames[prompt];
    if (jpeg) frames[prompt] = await readFrame(networks, jpeg);
  }
  const outcomes = outcomesOf(frames);

  const faces: Face[] = Object.values(frames).flatMap(({face}) => face ?? []);
  const [first, ...others] = await Promise.all(faces.map(face => templateOf(networks, face)));
  const identity = first && others.length > 0 ? gradeLikeness(Math.min(...others.map(other => likeness(first, other))), ACROSS_FRAMES) : undefined;

  const frontal = faces.filter(({yaw}) => isFrontal(yaw));
  const live = frontal.length > 0 ? mean(await Promise.all(frontal.map(face => liveProbability(networks, face)))) : undefined;

  return {
    prompts: Object.fromEntries(Object.entries(outcomes).map(([prompt, outcome]) => [prompt, outcome === 'done'])),
    ...(identity && {samePerson: identity === 'match'}),
    ...(live !== undefined && {spoofSuspected: suspectsSpoof(live)}),
    ...scoreLiveness({outcomes, identity, live}),
    ...(selfie.cardFront && {face: await matchCard(networks, selfie.cardFront, first)}),
  };
};
