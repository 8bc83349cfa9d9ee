import {centroid, direction, distance, mean, type Point, similarity, type Square} from './geometry';

/** The 68 points of the iBUG scheme. Left and right are the picture's. */
export type Landmarks = readonly Point[];

const pick = (points: Landmarks, ...indices: number[]): Point => centroid(points.filter((_, index) => indices.includes(index)));

const run = (first: number, last: number): number[] =>
  Array.from({length: Math.abs(last - first) + 1}, (_, step) => first + step * Math.sign(last - first));

/** Jaw, brows, nose, nostrils, eyes, outer lips, inner lips: the point that each becomes in a mirror. */
const MIRROR_ORDER = [
  [run(16, 0), run(26, 17), run(27, 30), run(35, 31)],
  [run(45, 42), 47, 46, run(39, 36), 41, 40],
  [run(54, 48), run(59, 55), run(64, 60), run(67, 65)],
].flat(2);

/** Renumbers points that were found in a mirror image. */
export const swapSides = (points: Landmarks): Landmarks => MIRROR_ORDER.flatMap(index => points[index] ?? []);

export interface Eye {
  centre: Point;
  width: number;
  /** The gap between the lids, as a share of the width. */
  opening: number;
}

const eyeFrom = (points: Landmarks, first: number): Eye => {
  const width = distance(pick(points, first), pick(points, first + 3));
  const gap = distance(pick(points, first + 1, first + 2), pick(points, first + 4, first + 5));
  return {centre: centroid(points.slice(first, first + 6)), width, opening: gap / width};
};

export const eyesOf = (points: Landmarks): [Eye, Eye] => [eyeFrom(points, 36), eyeFrom(points, 42)];

export const eyeOpening = (points: Landmarks): number => mean(eyesOf(points).map(({opening}) => opening));

/** The angle of the line through the eyes, in radians. */
export const rollOf = (points: Landmarks): number => {
  const [left, right] = eyesOf(points);
  return direction(left.centre, right.centre);
};

/** Eyes, tip of the nose, corners of the mouth. */
export const fivePoints = (points: Landmarks): Point[] => [
  ...eyesOf(points).map(({centre}) => centre),
  ...[30, 48, 54].map(index => pick(points, index)),
];

const ORIGIN = {x: 0, y: 0};

const levelled = (points: Landmarks): Landmarks => points.map(similarity(ORIGIN, ORIGIN, 1, -rollOf(points)));

/** The smallest square, level with the eyes, that holds every point. */
export const extentOf = (points: Landmarks): Required<Square> => {
  const level = levelled(points);
  const [xs, ys] = [level.map(({x}) => x), level.map(({y}) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const angle = rollOf(points);
  return {
    centre: similarity(ORIGIN, ORIGIN, 1, angle)({x: (left + right) / 2, y: (top + bottom) / 2}),
    side: Math.max(right - left, bottom - top),
    angle,
  };
};

/** How far the nose stands in front of the ears, in half widths of the face. */
const NOSE_REACH = 1.2;

/** Degrees of turn, from where the nose sits between the cheeks. Positive when it points to the picture's right. */
export const yawOf = (points: Landmarks): number => {
  const level = levelled(points);
  const [left, nose, right] = [pick(level, 0, 1, 2).x, pick(level, 28, 29, 30).x, pick(level, 14, 15, 16).x];
  return (Math.atan((2 * nose - left - right) / (right - left) / NOSE_REACH) * 180) / Math.PI;
};
