export interface PlotSize {
  width: number;
  height: number;
}

/** The space that the value labels need to the left of a plot on screen. */
export const AXIS_WIDTH = 36;
export const TICK_HOURS = [0, 6, 12, 18];

export function findNearestPoint<Point extends { x: number }>(points: Point[], x: number): Point | undefined {
  return points.reduce<Point | undefined>(
    (nearest, point) => (nearest && Math.abs(nearest.x - x) <= Math.abs(point.x - x) ? nearest : point),
    undefined,
  );
}
