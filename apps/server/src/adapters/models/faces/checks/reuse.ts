import {swapSides} from '../vision/landmarks';
import {quantile} from '../vision/geometry';
import {type MarkedPicture, overlay} from '../vision/overlay';
import {correlation} from '../vision/track';

/** How well nearly every part of one face matches the other, as it is or in a mirror. */
export const resemblance = (first: MarkedPicture, second: MarkedPicture, inMirror: boolean): number => {
  const {patches, laid} = overlay(first, inMirror ? {...second, points: swapSides(second.points)} : second);
  return quantile(
    patches.map(patch => correlation(patch, laid)),
    0.1,
  );
};

export const isCopy = (first: MarkedPicture, second: MarkedPicture, inMirror: boolean): boolean => resemblance(first, second, inMirror) > 0.9;
