import type {FaceAnalyser, PictureSquare, PortraitCheck} from '../../../ports/faceAnalyser';
import {findOneFace} from './checks/oneFace';
import {compareFaces} from './checks/samePerson';
import {templateOf} from './networks/identify';
import type {Face} from './networks/locate';
import type {Networks} from './networks/network';
import {fitInside} from './vision/geometry';
import {extentOf} from './vision/landmarks';
import {decodePicture} from './vision/picture';

/** In sizes of the face: the side of the portrait, and how far above the face's middle its own lies, to take in the hair. */
const PORTRAIT_SIDE = 2.3;
const HEADROOM = 0.1;

const headAndShouldersOf = ({picture, points, size}: Face): PictureSquare => {
  const {x, y} = extentOf(points).centre;
  const {centre, side} = fitInside({centre: {x, y: y - HEADROOM * size}, side: PORTRAIT_SIDE * size}, picture);
  return {left: Math.floor(centre.x - side / 2), top: Math.floor(centre.y - side / 2), size: Math.floor(side)};
};

export const checkPortrait = async (
  networks: Networks,
  {picture, reference}: Parameters<FaceAnalyser['checkPortrait']>[0],
): Promise<PortraitCheck> => {
  const {face, problem} = await findOneFace(networks, await decodePicture(picture));
  if (!face) return {problem};
  const headAndShoulders = headAndShouldersOf(face);
  if (!reference) return {headAndShoulders};

  const {face: verified} = await findOneFace(networks, await decodePicture(reference));
  if (!verified) return {headAndShoulders, match: 'unsure'};
  return {headAndShoulders, match: compareFaces(await templateOf(networks, face), await templateOf(networks, verified))};
};
