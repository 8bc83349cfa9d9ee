import type {Face} from '../networks/locate';
import {firstClass, type Networks, normalise} from '../networks/network';
import {cropOf} from '../vision/geometry';
import {eyeOpening, eyesOf, rollOf} from '../vision/landmarks';
import {sampleGrey} from '../vision/picture';

const SIZE = 24;
const EYE_WIDTHS = 1.6;

export interface Lids {
  /** The model's probability that the more open eye is closed: a wink is not enough. */
  closed: number;
  opening: number;
}

export const readLids = async ({eye}: Networks, {picture, points}: Face): Promise<Lids> => {
  const closed: number[] = [];
  for (const {centre, width} of eyesOf(points)) {
    const crop = cropOf({centre, side: EYE_WIDTHS * width, angle: rollOf(points)}, SIZE);
    closed.push(firstClass((await eye(normalise(sampleGrey(picture, crop, SIZE).values, 0, 255))).output));
  }
  return {closed: Math.min(...closed), opening: eyeOpening(points)};
};

/** Two witnesses: the model, and the gap between the lids against the person's own open eyes. */
export const eyeState = (lids: Lids, own?: Lids): 'closed' | 'unsure' | 'open' => {
  const looksClosed = lids.closed >= 0.5;
  const narrowed = own ? lids.opening / own.opening : 0;
  if (looksClosed && narrowed < 0.9) return 'closed';
  return looksClosed || (own && narrowed < 0.7) ? 'unsure' : 'open';
};
