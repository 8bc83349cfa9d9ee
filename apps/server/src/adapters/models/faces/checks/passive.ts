import type {Face} from '../networks/locate';
import {firstClass, type Networks} from '../networks/network';
import {cropOf, fitInside} from '../vision/geometry';
import {sampleColour} from '../vision/picture';

const SIZE = 128;
/** The model also looks around the face, for the edge of a print or a screen. */
const SURROUNDINGS = 2.7;

/** The model's probability that a frontal face is neither a print nor a screen. */
export const liveProbability = async ({passive}: Networks, {picture, box}: Face): Promise<number> => {
  const rgb = sampleColour(picture, cropOf(fitInside({centre: box.centre, side: SURROUNDINGS * box.side}, picture), SIZE), SIZE);
  const area = SIZE * SIZE;
  const bgr = rgb.slice();
  bgr.set(rgb.subarray(2 * area));
  bgr.set(rgb.subarray(0, area), 2 * area);
  return firstClass((await passive(bgr)).output);
};
