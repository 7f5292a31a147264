import { area, curveMonotoneX, line } from 'd3-shape';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/calendar';
import {
  classifyGlucose,
  GLUCOSE_BANDS,
  VERY_HIGH_THRESHOLD_MGDL,
  type GlucoseBand,
  type TargetRange,
} from '@/domain/glucose';
import type { DailyPattern, PatternPercentiles, PatternPoint } from '@/domain/report/dailyPattern';
import { createLinearScale } from './linearScale';
import type { PlotSize } from './plot';

interface PatternLayout {
  /** SVG path data of the 5–95 band, the 25–75 band and the median. */
  outerBandPath: string;
  innerBandPath: string;
  medianPath: string;
  /** One path per band, because a native view for each of hundreds of points is slow. Stroke with round caps. */
  pointPaths: { band: GlucoseBand; path: string }[];
  pointDiameter: number;
  /** The medians and points that a touch can select. */
  marks: { x: number; y: number; source: PatternPercentiles | PatternPoint }[];
  glucoseTicks: { valueMgdl: number; y: number; isTarget: boolean }[];
  /** The target range behind points. Null with percentile bands, which it would obscure. */
  targetBand: { y: number; height: number } | null;
  getHourX: (hour: number) => number;
}

type PercentileName = Exclude<keyof PatternPercentiles, 'minuteOfDay'>;

export const PATTERN_OPACITIES = { outerBand: 0.15, innerBand: 0.3 };

const VERTICAL_MARGIN_MGDL = 15;
const HORIZONTAL_INSET = 4;
const GRID_VALUES_MGDL = [VERY_HIGH_THRESHOLD_MGDL, 350, 450, 550];
const MIN_TICK_DISTANCE = 18;
const MAX_LARGE_POINT_COUNT = 150;

/** Lists the target bounds, then each grid value whose label has room. */
function listGlucoseTicks(
  { rangeLow, rangeHigh }: TargetRange,
  getY: (valueMgdl: number) => number,
): PatternLayout['glucoseTicks'] {
  const gridValuesMgdl = GRID_VALUES_MGDL.filter(
    (valueMgdl) =>
      getY(valueMgdl) >= MIN_TICK_DISTANCE / 2 && getY(rangeHigh) - getY(valueMgdl) >= MIN_TICK_DISTANCE,
  );
  return [rangeLow, rangeHigh, ...gridValuesMgdl].map((valueMgdl) => ({
    valueMgdl,
    y: getY(valueMgdl),
    isTarget: valueMgdl <= rangeHigh,
  }));
}

/** The geometry of the daily pattern, for the screen and the PDF. */
export function calculatePatternLayout(
  { segments, points }: DailyPattern,
  targetRange: TargetRange,
  { width, height }: PlotSize,
): PatternLayout {
  const intervals = segments.flat();
  const valuesMgdl = [
    targetRange.rangeLow,
    VERY_HIGH_THRESHOLD_MGDL,
    ...intervals.flatMap(({ p5Mgdl, p95Mgdl }) => [p5Mgdl, p95Mgdl]),
    ...points.map((point) => point.valueMgdl),
  ];
  const getX = createLinearScale([0, MINUTES_PER_DAY], [HORIZONTAL_INSET, width - HORIZONTAL_INSET]);
  const getY = createLinearScale(
    [Math.min(...valuesMgdl) - VERTICAL_MARGIN_MGDL, Math.max(...valuesMgdl) + VERTICAL_MARGIN_MGDL],
    [height, 0],
  );

  // A monotone curve never overshoots the values that it joins.
  const getIntervalX = (interval: PatternPercentiles): number => getX(interval.minuteOfDay);
  const drawMedian = line(getIntervalX, (interval) => getY(interval.medianMgdl)).curve(curveMonotoneX);
  function buildBandPath(lowerName: PercentileName, upperName: PercentileName): string {
    const drawBand = area(
      getIntervalX,
      (interval) => getY(interval[lowerName]),
      (interval) => getY(interval[upperName]),
    ).curve(curveMonotoneX);
    return segments.map((segment) => drawBand(segment)).join('');
  }

  const pointMarks = points.map((source) => ({
    x: getX(source.minuteOfDay),
    y: getY(source.valueMgdl),
    source,
  }));
  const medianMarks = intervals.map((source) => ({
    x: getIntervalX(source),
    y: getY(source.medianMgdl),
    source,
  }));
  const buildPointPath = (band: GlucoseBand): string =>
    pointMarks
      .filter(({ source }) => classifyGlucose(source.valueMgdl, targetRange) === band)
      .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`)
      .join('');
  const targetTop = getY(targetRange.rangeHigh);

  return {
    outerBandPath: buildBandPath('p5Mgdl', 'p95Mgdl'),
    innerBandPath: buildBandPath('p25Mgdl', 'p75Mgdl'),
    medianPath: segments.map((segment) => drawMedian(segment)).join(''),
    pointPaths: GLUCOSE_BANDS.map((band) => ({ band, path: buildPointPath(band) })).filter(
      ({ path }) => path,
    ),
    pointDiameter: points.length > MAX_LARGE_POINT_COUNT ? 4.5 : 7,
    marks: [...medianMarks, ...pointMarks],
    glucoseTicks: listGlucoseTicks(targetRange, getY),
    targetBand: segments.length > 0 ? null : { y: targetTop, height: getY(targetRange.rangeLow) - targetTop },
    getHourX: (hour) => getX(hour * MINUTES_PER_HOUR),
  };
}
