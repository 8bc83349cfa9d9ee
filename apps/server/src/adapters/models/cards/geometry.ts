import type {Region} from 'sharp';
import type {Place} from './textLine';

interface Point {
  x: number;
  y: number;
}
interface Size {
  width: number;
  height: number;
}
/** Clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

const MARGIN = 0.12;
const SAME_SLANT = Math.cos(2 * 0.1);

const stroke = (from: Point, to: Point): {length: number; angle: number} => ({
  length: Math.hypot(to.x - from.x, to.y - from.y),
  angle: Math.atan2(to.y - from.y, to.x - from.x),
});

/** The direction, in radians and up to a half turn, that most of the text follows. A watermark or a vertical number is outvoted. */
export function slantOf(quads: Quad[]): number {
  const strokes = quads.map(([a, b, c]) => {
    const [top, side] = [stroke(a, b), stroke(b, c)];
    const [long, short] = top.length > side.length ? [top, side] : [side, top];
    return {angle: long.angle, weight: long.length / short.length - 1};
  });
  // Angles are doubled, so that opposite directions count as one.
  const pulls = strokes.map(({angle}) => {
    const allies = strokes.filter(other => Math.cos(2 * (other.angle - angle)) > SAME_SLANT);
    const total = (part: (doubled: number) => number): number => allies.reduce((sum, ally) => sum + ally.weight * part(2 * ally.angle), 0);
    return stroke({x: 0, y: 0}, {x: total(Math.cos), y: total(Math.sin)});
  });
  return pulls.reduce((best, pull) => (pull.length > best.length ? pull : best)).angle / 2;
}

/** Where a point lands when its picture is turned about its centre, and grows from one size to the other. */
export function turned(point: Point, angle: number, from: Size, to: Size): Point {
  const [x, y] = [point.x - from.width / 2, point.y - from.height / 2];
  return {x: to.width / 2 + x * Math.cos(angle) - y * Math.sin(angle), y: to.height / 2 + x * Math.sin(angle) + y * Math.cos(angle)};
}

/** The part of a picture that holds the points, with a margin for text that was missed. */
export function boundsOf(points: Point[], picture: Size): Region {
  const [xs, ys] = [points.map(({x}) => x), points.map(({y}) => y)];
  const margin = MARGIN * (Math.max(...xs) - Math.min(...xs));
  const span = (values: number[], limit: number): [number, number] => {
    const start = Math.max(0, Math.floor(Math.min(...values) - margin));
    return [start, Math.min(limit, Math.ceil(Math.max(...values) + margin)) - start];
  };
  const [[left, width], [top, height]] = [span(xs, picture.width), span(ys, picture.height)];
  return {left, top, width, height};
}

export const moved = (quad: Quad, move: (point: Point) => Point): Quad => quad.map(move) as Quad;

/** The same box, to be read from its other end. */
export const reversed = ([a, b, c, d]: Quad): Quad => [c, d, a, b];

export const halfTurned = (quad: Quad, picture: Size): Quad => moved(reversed(quad), point => turned(point, Math.PI, picture, picture));

const towards = (from: Point, to: Point, share: number): Point => ({x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share});

export const startOf = ([a, b, c, d]: Quad, share: number): Quad => [a, towards(a, b, share), towards(d, c, share), d];

/** Adds a margin, in line heights, to both ends. */
export function lengthened(quad: Quad, margin: number): Quad {
  const [a, b, c, d] = quad;
  const share = 1 + margin / extentOf(quad).length;
  return [towards(b, a, share), towards(a, b, share), towards(d, c, share), towards(c, d, share)];
}

/** Where a line stands, with its slope in radians and its length in line heights. */
export const extentOf = ([a, b, c, d]: Quad): Place & {slope: number; length: number} => ({
  left: (a.x + d.x) / 2,
  right: (b.x + c.x) / 2,
  middle: (a.y + c.y) / 2,
  height: stroke(a, d).length,
  slope: stroke(a, b).angle,
  length: stroke(a, b).length / stroke(a, d).length,
});
