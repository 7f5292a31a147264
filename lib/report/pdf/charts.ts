import { GLUCOSE_BANDS } from '@/domain/glucose';
import { calculateSum } from '@/domain/numbers';
import { getReadingCount, type BandCounts } from '@/domain/timeInRange';
import { calculateBarLayout, sumStacks } from '@/lib/charts/barLayout';
import { calculatePatternLayout, PATTERN_OPACITIES } from '@/lib/charts/patternLayout';
import type { PlotSize } from '@/lib/charts/plot';
import { formatEntryValue } from '@/lib/entries/entryText';
import type { ColorName } from '@/lib/theme/tokens';
import type { DailySeries } from '../dailySeries';
import { html, type Html } from './html';
import { PDF_COLORS, type PdfContext } from './page';

const AXIS_WIDTH = 26;
const LABEL_HEIGHT = 13;
const PATTERN_SIZE: PlotSize = { width: 680, height: 168 };
const TICK_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
/** Keeps a band with any reading visible. */
const MIN_BAND_PERCENT = 1;
const LOW_BANDS: ColorName[] = ['veryLow', 'low'];
/** A narrower bar has no room for its value. */
const MIN_LABELLED_BAR_WIDTH = 16;

function renderChart({ width, height }: PlotSize, content: Html): Html {
  const viewBox = [-AXIS_WIDTH, 0, width + AXIS_WIDTH, height + LABEL_HEIGHT].join(' ');
  return html`<svg class="chart" viewBox="${viewBox}">${content}</svg>`;
}

function renderGridLine(
  { y, isTarget }: { y: number; isTarget: boolean },
  label: string,
  width: number,
): Html {
  const stroke = isTarget ? PDF_COLORS.text : PDF_COLORS.divider;
  return html`<path d="M0 ${y}h${width}" stroke="${stroke}" stroke-dasharray="${isTarget ? 3 : 0}" />
    <text x="-4" y="${y + 3.5}" text-anchor="end">${label}</text>`;
}

function renderTimeLabel(
  x: number,
  { height }: PlotSize,
  anchor: 'start' | 'middle' | 'end',
  label: string,
): Html {
  return html`<text x="${x}" y="${height + LABEL_HEIGHT - 2}" text-anchor="${anchor}">${label}</text>`;
}

export function renderSwatch(color: ColorName): Html {
  const hatching =
    LOW_BANDS.includes(color) && html`<path d="M2.5 0v8M5.5 0v8" stroke="${PDF_COLORS.surface}" />`;
  return html`<svg width="8" height="8">
    <rect width="8" height="8" rx="2" fill="${PDF_COLORS[color]}" />
    ${hatching}
  </svg>`;
}

export function renderBandBar(bandCounts: BandCounts): Html {
  const bands = GLUCOSE_BANDS.filter((band) => bandCounts[band] > 0);
  const percentPerReading = (100 - bands.length * MIN_BAND_PERCENT) / getReadingCount(bandCounts);
  const widths = bands.map((band) => MIN_BAND_PERCENT + bandCounts[band] * percentPerReading);
  const segments = bands.map((band, index) => {
    const x = calculateSum(widths.slice(0, index));
    return html`<rect x="${x}%" y="2" width="${widths[index]}%" height="13" fill="${PDF_COLORS[band]}" />`;
  });
  // Red and green print as the same grey, so the lows are also hatched.
  const lowWidth = calculateSum(widths.slice(0, bands.filter((band) => LOW_BANDS.includes(band)).length));
  return html`<svg class="chart" height="17" stroke="${PDF_COLORS.surface}">
    ${segments}
    <line x2="${lowWidth}%" y1="8.5" y2="8.5" stroke-width="13" stroke-dasharray="1 2" />
  </svg>`;
}

export function renderPatternChart({ report, formatter }: PdfContext): Html {
  const layout = calculatePatternLayout(report.dailyPattern, report.targetRange, PATTERN_SIZE);
  const targetBand =
    layout.targetBand &&
    html`<rect
      y="${layout.targetBand.y}"
      height="${layout.targetBand.height}"
      width="${PATTERN_SIZE.width}"
      fill="${PDF_COLORS.inRangeContainer}"
    />`;
  const hourLines = TICK_HOURS.map((hour) => {
    const x = layout.getHourX(hour);
    return html`<path d="M${x} 0v${PATTERN_SIZE.height}" stroke="${PDF_COLORS.divider}" />
      ${renderTimeLabel(x, PATTERN_SIZE, 'middle', formatter.formatHour(hour))}`;
  });
  const gridLines = layout.glucoseTicks.map((tick) =>
    renderGridLine(tick, formatter.formatGlucose(tick.valueMgdl), PATTERN_SIZE.width),
  );
  const points = layout.pointPaths.map(
    ({ band, path }) => html`<path d="${path}" stroke="${PDF_COLORS[band]}" />`,
  );
  return renderChart(
    PATTERN_SIZE,
    html`${targetBand}${hourLines}${gridLines}
      <g fill="${PDF_COLORS.primary}">
        <path d="${layout.outerBandPath}" fill-opacity="${PATTERN_OPACITIES.outerBand}" />
        <path d="${layout.innerBandPath}" fill-opacity="${PATTERN_OPACITIES.innerBand}" />
      </g>
      <path d="${layout.medianPath}" fill="none" stroke="${PDF_COLORS.onPrimaryContainer}" stroke-width="2" />
      <g stroke-width="${layout.pointDiameter}" stroke-linecap="round">${points}</g>`,
  );
}

export function renderBarChart(series: DailySeries, size: PlotSize, { formatter }: PdfContext): Html {
  const { bars, barWidth, getY, ticks } = calculateBarLayout(series.bars, series.targetValues, size);
  const segments = bars.flatMap(({ x, stacks }) =>
    stacks.map(({ value, color }, index) => {
      const baseValue = sumStacks(stacks.slice(0, index));
      return html`<path
        d="M${x} ${getY(baseValue)}V${getY(baseValue + value)}"
        stroke="${PDF_COLORS[color]}"
      />`;
    }),
  );
  const valueLabels = bars
    .filter(({ stacks }) => stacks.length > 0 && barWidth >= MIN_LABELLED_BAR_WIDTH)
    .map(({ x, stacks }) => {
      const total = sumStacks(stacks);
      const label = formatEntryValue(total, series.unit, formatter);
      return html`<text class="value" x="${x}" y="${getY(total) - 2}">${label}</text>`;
    });
  const gridLines = ticks.map((tick) =>
    renderGridLine(tick, formatEntryValue(tick.value, series.unit, formatter), size.width),
  );
  return renderChart(
    size,
    html`${gridLines}
      <path d="M0 ${size.height}h${size.width}" stroke="${PDF_COLORS.divider}" />
      <g stroke-width="${barWidth}">${segments}</g>${valueLabels}
      ${renderTimeLabel(0, size, 'start', formatter.formatDate(series.period.startDate, 'short'))}
      ${renderTimeLabel(size.width, size, 'end', formatter.formatDate(series.period.endDate, 'short'))}`,
  );
}
