import type {Hint} from '@badge/contract';
import {isProfile} from '../vision/landmarks';

type TurnPrompt = 'turn_left' | 'turn_right';

/** The holder's left is the picture's right, where yaw is positive. */
const TURN_SIGN: Record<TurnPrompt, number> = {turn_left: 1, turn_right: -1};

const MIN_TURN = 15;
/** From the camera's axis, so that starting off to one side does not make facing it a turn. */
const MIN_YAW = 10;
const WRONG_WAY = 8;

/** What is wrong with a turn, if anything, measured from the straight frame. */
export const turnHint = (prompt: TurnPrompt, yaw: number, straightYaw = 0): Hint | undefined => {
  const [reached, turned] = [TURN_SIGN[prompt] * yaw, TURN_SIGN[prompt] * (yaw - straightYaw)];
  if (turned <= -WRONG_WAY) return 'other_way';
  if (turned < MIN_TURN || reached < MIN_YAW) return 'turn_further';
  return isProfile(yaw) ? 'turn_less' : undefined;
};
