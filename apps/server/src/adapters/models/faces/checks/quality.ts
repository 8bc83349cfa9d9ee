import type {Hint} from '@badge/contract';
import type {Face} from '../networks/locate';
import {cropOf, quantile} from '../vision/geometry';
import {extentOf} from '../vision/landmarks';
import {type Picture, type Plane, sampleGrey} from '../vision/picture';

const SIZE = 64;
const MIN_FACE_PIXELS = 56;
/** Share of the landmarks that may lie outside the picture. */
const MAX_CUT_OFF = 0.1;
/** Exposure is judged by the grey levels that the features span, never by the skin's own level. */
const MIN_SPAN = 14;
const BURNT = 250;
const MIN_SHARPNESS = 0.2;

const spanOf = ({values}: Plane): number => quantile(values, 0.98) - quantile(values, 0.02);

/** Fine steps against coarse ones, in the direction where they are weakest: 0.25 for a smooth ramp, more for crisp edges. */
export const sharpnessOf = ({width, values}: Plane): number => {
  const steps = (gap: number): number =>
    Math.sqrt(values.subarray(gap).reduce((total, value, at) => total + (at % width < width - 4 ? (value - (values[at] ?? 0)) ** 2 : 0), 0));
  return Math.min(steps(1) / steps(4), steps(width) / steps(4 * width));
};

/** What keeps a face from being judged, if anything. */
export const qualityHint = ({picture, points, size}: Face): Hint | undefined => {
  if (size < MIN_FACE_PIXELS) return 'too_far';
  const outside = points.filter(({x, y}) => x < 0 || y < 0 || x > picture.width || y > picture.height);
  if (outside.length > MAX_CUT_OFF * points.length) return size > 0.7 * Math.min(picture.width, picture.height) ? 'too_close' : 'face_camera';

  const features = sampleGrey(picture, cropOf(extentOf(points.slice(0)), SIZE), SIZE);
  if (quantile(features.values, 0.3) >= BURNT) return 'too_bright';
  if (spanOf(features) < MIN_SPAN) return 'too_dark';
  return sharpnessOf(features) < MIN_SHARPNESS ? 'blurry' : undefined;
};

const UNLIT = 30;

/** A frame in which nothing at all is lit, which explains why no face was found. */
export const isUnlit = (picture: Picture): boolean => {
  const {width, height} = picture;
  const middle = cropOf({centre: {x: width / 2, y: height / 2}, side: Math.min(width, height)}, SIZE);
  return quantile(sampleGrey(picture, middle, SIZE).values, 0.98) < UNLIT;
};
