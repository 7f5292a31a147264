import { calculateDisplayPercentages, type BandCounts } from '@/domain/timeInRange';
import { buildGlucoseSeries } from '../dailySeries';
import { listFigures } from '../figures';
import { describeFinding } from '../findingText';
import { formatChange, formatMissingReadings, formatReadingCount, listBandRows } from '../reportText';
import { renderBandBar, renderBarChart, renderPatternChart, renderSwatch } from './charts';
import { html, type Html } from './html';
import type { PdfContext } from './page';

const AVERAGE_CHART_HEIGHT = 70;
const AVERAGE_CHART_WIDTHS = { full: 680, half: 318 };

function renderTableRow(label: Html | string, detail: string, value: string): Html {
  return html`<tr>
    <td>${label} <small>${detail}</small></td>
    <th class="end">${value}</th>
  </tr>`;
}

function renderTimeInRange(bandCounts: BandCounts, { report, formatter, t }: PdfContext): Html {
  const { inRange, belowRange, aboveRange } = calculateDisplayPercentages(bandCounts);
  const change =
    report.change &&
    t('report.pdf.change', {
      change: formatChange(report.change.inRangePoints, t),
      dayCount: report.period.dayCount,
    });
  const rows = listBandRows(bandCounts, formatter, t).map(({ band, label, bounds, percent }) =>
    renderTableRow(html`${renderSwatch(band)} ${label}`, bounds, percent),
  );
  return html`<section>
    <h2>${t('report.timeInRange')}</h2>
    <p><b class="headline">${formatter.formatPercent(inRange)}</b> <small>${change}</small></p>
    ${renderBandBar(bandCounts)}
    <p class="columns">
      <b>${t('report.belowRange', { percent: formatter.formatPercent(belowRange) })}</b>
      <b class="end">${t('report.aboveRange', { percent: formatter.formatPercent(aboveRange) })}</b>
    </p>
    <table class="section">
      ${rows}
    </table>
  </section>`;
}

function renderFigures({ report, formatter, t }: PdfContext): Html {
  const figures = listFigures(report, formatter, t).map(
    ({ name, value, unit, detail }) =>
      html`<div>
        <p><small>${t(`report.figures.${name}.title`)}</small></p>
        <p><b>${value}</b> ${unit} <small>${detail}</small></p>
      </div>`,
  );
  return html`<section class="figures">${figures}</section>`;
}

function renderFindings({ report, formatter, t }: PdfContext): Html {
  const findings = report.findings.map((finding) => {
    const { title, evidence } = describeFinding(finding, report.period.dayCount, formatter, t);
    return html`<tr>
      <td><b>${title}</b><br />${evidence}</td>
    </tr>`;
  });
  return html`<section class="section">
    <h2>${t('report.findings.title')}</h2>
    ${
      findings.length > 0
        ? html`<table>
            ${findings}
          </table>`
        : t('report.findings.emptyTitle')
    }
  </section>`;
}

function renderDailyPattern(context: PdfContext): Html {
  const { report, t } = context;
  return html`<section class="section">
    <h2>
      ${t('report.pattern.title')}
      <small>
        ${report.dailyPattern.segments.length > 0 && t('report.pdf.bandLegend')}
        ${report.dailyPattern.points.length > 0 && t('report.pattern.pointLegend')}
        ${t('report.pdf.targetLegend')}
      </small>
    </h2>
    ${renderPatternChart(context)}
  </section>`;
}

function renderContextAverages({ report, formatter, t }: PdfContext): Html {
  const rows = report.contextAverages.map(({ glucoseContext, readingCount, averageMgdl }) =>
    renderTableRow(
      t(`entries.contexts.${glucoseContext}`),
      formatReadingCount(readingCount, formatter, t),
      formatter.formatGlucoseWithUnit(averageMgdl),
    ),
  );
  return html`<section>
    <h2>${t('report.contexts.title')}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

export function renderGlucoseSections(context: PdfContext): Html {
  const { report, t } = context;
  if (!report.glucose) {
    return html`<div class="section columns">
      <section>
        <h2>${t('report.notEnoughData')}</h2>
        ${formatMissingReadings(report, t)}
      </section>
      ${renderFigures(context)}
    </div>`;
  }
  const hasContextAverages = report.contextAverages.length > 0;
  const chartSize = {
    width: AVERAGE_CHART_WIDTHS[hasContextAverages ? 'half' : 'full'],
    height: AVERAGE_CHART_HEIGHT,
  };
  return html`<div class="section columns">
      ${renderTimeInRange(report.glucose.bandCounts, context)}
      <div>${renderFigures(context)}${renderFindings(context)}</div>
    </div>
    ${renderDailyPattern(context)}
    <div class="section columns">
      <section>
        <h2>${t('report.averageByDay')}</h2>
        ${renderBarChart(buildGlucoseSeries(report), chartSize, context)}
      </section>
      ${hasContextAverages && renderContextAverages(context)}
    </div>`;
}
