import { range, sumBy } from "es-toolkit";

const ITERATIONS = 14;
const DERIVATIVE_STEP = 0.02;
const DAMPINGS = [1, 10, 100, 1000];
const SETTLED_IMPROVEMENT = 0.001;

type Errors = (point: number[]) => number[];

/** Grows like |error|, so that one odd recording does not steer the fit. */
const robustLoss = (error: number): number => Math.hypot(error, 2);

/** Gauss-Jordan elimination; the matrix is positive definite, so it needs no pivoting. */
function solve(matrix: number[][], right: number[]): number[] {
  const rows = matrix.map((row, i) => [...row, right[i]]);
  for (const pivot of rows.keys()) {
    const unit = rows[pivot].map((value) => value / rows[pivot][pivot]);
    rows.forEach((row, i) => {
      rows[i] = i === pivot ? unit : row.map((value, column) => value - row[pivot] * unit[column]);
    });
  }
  return rows.map((row) => row[right.length]);
}

function evaluate(errorsAt: Errors, point: number[]) {
  const errors = errorsAt(point);
  return { point, errors, loss: sumBy(errors, robustLoss) + sumBy(point, (x) => x ** 2 / 2) };
}

/** Levenberg-Marquardt steps from a point, boldest first. */
function candidates(errorsAt: Errors, point: number[], errors: number[]): number[][] {
  const slopes = point.map((_, axis) => {
    const nudged = point.map((x, i) => (i === axis ? x + DERIVATIVE_STEP : x));
    return errorsAt(nudged).map((error, i) => (error - errors[i]) / DERIVATIVE_STEP);
  });
  const weightedDot = (a: number[], b: number[]): number =>
    errors.reduce((total, error, i) => total + (a[i] * b[i]) / robustLoss(error), 0);
  const gradient = slopes.map((slope, axis) => weightedDot(slope, errors) + point[axis]);
  return DAMPINGS.map((damping) => {
    const curvature = slopes.map((a, row) =>
      slopes.map((b, column) => weightedDot(a, b) + (row === column ? damping : 0)),
    );
    return solve(curvature, gradient).map((step, axis) => point[axis] - step);
  });
}

/** The point with the smallest errors, drawn towards the origin where they say little. */
export function minimizeErrors(errorsAt: Errors, dimensions: number): number[] {
  let best = evaluate(errorsAt, range(dimensions).fill(0));
  for (let iteration = 0; iteration < ITERATIONS; iteration++) {
    const previous = best;
    for (const point of candidates(errorsAt, previous.point, previous.errors)) {
      const trial = evaluate(errorsAt, point);
      if (trial.loss < best.loss) best = trial;
    }
    if (best.loss > previous.loss * (1 - SETTLED_IMPROVEMENT)) break;
  }
  return best.point;
}
