import type {Face} from '../networks/locate';
import {overlay} from '../vision/overlay';
import {correlation, track} from '../vision/track';

export type Depth = 'solid' | 'flat' | 'unsure';

export const depthOf = (straight: Face, turned: Face): Depth => {
  const {patches, laid} = overlay(straight, turned);
  if (patches.filter(patch => correlation(patch, laid) > 0.85).length > 0.6 * patches.length) return 'flat';
  return patches.filter(patch => track(patch, laid, {x: 7, y: 2}).correlation > 0.7).length > 0.3 * patches.length ? 'solid' : 'unsure';
};
