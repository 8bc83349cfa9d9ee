import {facesIn} from './checks/oneFace';
import type {Face} from './networks/locate';
import type {Networks} from './networks/network';
import {decodePicture} from './vision/picture';

export const findCardPortrait = async (networks: Networks, cardFront: Buffer): Promise<Face | undefined> => {
  const picture = await decodePicture(cardFront);
  const faces: Face[] = [];
  for (const quarterTurns of [0, 1, 2, 3]) faces.push(...(await facesIn(networks, picture, {zoomOut: 1, quarterTurns, minScore: 0.3})).slice(0, 1));
  return faces.sort((a, b) => a.disagreement - b.disagreement)[0];
};
