import type {Face} from '../networks/locate';
import type {Networks} from '../networks/network';
import {clamp, cropOf, fitInside, type Mapping, mean, mirrored, quantile, sum} from '../vision/geometry';
import {type Picture, sampleColour} from '../vision/picture';

const SIZE = 128;
const AREA = SIZE * SIZE;
/** The model also looks around the face, for the edge of a print or a screen. */
const SURROUNDINGS = 2.7;
/** The level that the highlights of a well exposed picture reach, and the most that a dim one is amplified. */
const HIGHLIGHTS = 230;
const MAX_GAIN = 3;

/** The model takes a dim picture for a spoof. The gain is set by the highlights, never by the skin, and leaves a well exposed picture as it is. */
const wellExposed = (planes: Float32Array): Float32Array => {
  const gain = clamp(HIGHLIGHTS / quantile(planes, 0.99), 1, MAX_GAIN);
  return planes.map(value => Math.min(gain * value, 255));
};

const liveIn = async ({passive}: Networks, picture: Picture, crop: Mapping): Promise<number> => {
  const rgb = wellExposed(sampleColour(picture, crop, SIZE));
  const bgr = rgb.slice();
  bgr.set(rgb.subarray(2 * AREA));
  bgr.set(rgb.subarray(0, AREA), 2 * AREA);
  const [live = 0, ...spoofs] = (await passive(bgr)).output.map(Math.exp);
  return live / (live + sum(spoofs));
};

/** The model's probability that frontal faces are neither prints nor screens. Its answers waver, so each is also seen in a mirror. */
export const liveProbability = async (networks: Networks, faces: readonly Face[]): Promise<number> => {
  const answers: number[] = [];
  for (const {picture, box} of faces) {
    const crop = cropOf(fitInside({centre: box.centre, side: SURROUNDINGS * box.side}, picture), SIZE);
    answers.push(await liveIn(networks, picture, crop), await liveIn(networks, picture, mirrored(crop, SIZE)));
  }
  return mean(answers);
};
