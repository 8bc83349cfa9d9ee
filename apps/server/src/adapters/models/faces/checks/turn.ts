import type {Hint} from '@badge/contract';

export type TurnPrompt = 'turn_left' | 'turn_right';

/** The holder's left is the picture's right, where yaw is positive. */
export const TURN_SIGN: Record<TurnPrompt, number> = {turn_left: 1, turn_right: -1};

// Yaw is in estimated degrees, which fall behind real ones: a three-quarter view reads about 33, and a profile 44.
const MIN_TURN = 15;
/** From the camera's axis, so that starting off to one side does not make facing it a turn. */
const MIN_YAW = 10;
const MAX_YAW = 42;
const WRONG_WAY = 8;
const MAX_FRONTAL_YAW = 14;

/** What is wrong with a turn, if anything, measured from the straight frame. */
export const turnHint = (prompt: TurnPrompt, yaw: number, straightYaw = 0): Hint | undefined => {
  const [reached, turned] = [TURN_SIGN[prompt] * yaw, TURN_SIGN[prompt] * (yaw - straightYaw)];
  if (turned <= -WRONG_WAY) return 'other_way';
  if (turned < MIN_TURN || reached < MIN_YAW) return 'turn_further';
  return reached > MAX_YAW ? 'turn_less' : undefined;
};

export const isFrontal = (yaw: number): boolean => Math.abs(yaw) <= MAX_FRONTAL_YAW;
