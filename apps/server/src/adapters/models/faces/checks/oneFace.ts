import {detect, type View} from '../networks/detect';
import {type Face, locate} from '../networks/locate';
import type {Networks} from '../networks/network';
import type {Picture} from '../vision/picture';

const MAX_DISAGREEMENT = 0.03;
/** A face under this share of the largest is a passer-by or a poster. */
const BYSTANDER = 0.4;
/** Bounds the work that a crowd can ask for. */
const MAX_CANDIDATES = 6;

/** The faces that count in one view of a picture, largest first. */
export const facesIn = async (networks: Networks, picture: Picture, view: View): Promise<Face[]> => {
  const boxes = (await detect(networks, picture, view)).slice(0, MAX_CANDIDATES).sort((a, b) => b.side - a.side);
  const faces: Face[] = [];
  for (const box of boxes) {
    if (box.side < BYSTANDER * (faces[0]?.box.side ?? 0)) break;
    const face = await locate(networks, picture, box);
    if (face.disagreement <= MAX_DISAGREEMENT) faces.push(face);
  }
  return faces;
};

export type Sighting = {face: Face; problem?: undefined} | {face?: undefined; problem: 'no_face' | 'many_faces'};

export const findOneFace = async (networks: Networks, picture: Picture): Promise<Sighting> => {
  for (const zoomOut of [1, 2]) {
    const [face, another] = await facesIn(networks, picture, {zoomOut, quarterTurns: 0, minScore: 0.7});
    if (face) return another ? {problem: 'many_faces'} : {face};
  }
  return {problem: 'no_face'};
};
