import {Matrix, solve} from 'ml-matrix';
import {distance, type Mapping, type Point} from './geometry';

export interface Pair {
  from: Point;
  to: Point;
}

/** Where a sheet may bend most sharply, in half widths of the square from its middle. */
const CREASE = 0.3;

/**
 * What a picture on paper or a screen can do in front of a camera: move (the linear terms), tilt and curl (the products),
 * and fold or wave about upright lines (the absolute values). None of these moves a nose apart from the brow above it and the lips below.
 */
const terms = (x: number, y: number): number[] => [1, x, y, x * x, x * y, y * y, x * x * y, Math.abs(x + CREASE), Math.abs(x), Math.abs(x - CREASE)];
const LINEAR_TERMS = 3;
/** Keeps the sheet flat where few pairs say otherwise. */
const STIFFNESS = 0.01;

/** Weighted least squares, over `from` points that lie in a square of side `size`. */
const fitWeighted = (pairs: readonly Pair[], weights: readonly number[], size: number): Mapping => {
  const termsAt = ({x, y}: Point): number[] => terms((2 * x) / size - 1, (2 * y) / size - 1);
  const design = new Matrix(pairs.map(({from}) => termsAt(from)));
  const weighted = design.transpose().mulRowVector([...weights]);
  const penalty = Matrix.diag(terms(0, 0).map((_, index) => (index < LINEAR_TERMS ? 1e-9 : STIFFNESS)));
  const solution = solve(weighted.mmul(design).add(penalty), weighted.mmul(new Matrix(pairs.map(({to}) => [to.x, to.y]))));
  const [forX, forY] = [solution.getColumn(0), solution.getColumn(1)];
  return point => {
    const values = termsAt(point);
    let x = 0;
    let y = 0;
    for (let index = 0; index < values.length; index++) {
      x += (values[index] ?? 0) * (forX[index] ?? 0);
      y += (values[index] ?? 0) * (forY[index] ?? 0);
    }
    return {x, y};
  };
};

/** Each round trusts a pair less the further it lies from the last fit, on a scale that tightens. */
const TIGHTENING = [8, 4, 2, 1, 1];

/** The sheet that most pairs agree with to within about `tolerance`. Pairs that disagree hardly count. */
export const fitSheet = (pairs: readonly Pair[], size: number, tolerance: number): Mapping => {
  let sheet = fitWeighted(pairs, Array<number>(pairs.length).fill(1), size);
  for (const slack of TIGHTENING) {
    const weights = pairs.map(({from, to}) => 1 / (1 + (distance(sheet(from), to) / (slack * tolerance)) ** 2) ** 2);
    sheet = fitWeighted(pairs, weights, size);
  }
  return sheet;
};
