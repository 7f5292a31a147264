import { TOTAL_TYPES, type TotalType } from '@/lib/entries/entryGroups';
import { formatEntryAmount } from '@/lib/entries/entryText';
import { buildTotalSeries, listInsulinAverages } from '../dailySeries';
import { describeMedication } from '../reportText';
import { renderBarChart, renderSwatch } from './charts';
import { html, type Html } from './html';
import type { PdfContext } from './page';

const TOTAL_CHART_SIZE = { width: 198, height: 50 };

function renderDailyTotals(type: TotalType, context: PdfContext): Html {
  const { report, formatter, t } = context;
  const series = buildTotalSeries(report, type);
  const { average, unit, loggedDayCount } = series;
  if (average === null) return html`<small>${t(`report.totals.empty.${type}`)}</small>`;

  const amount = formatEntryAmount({ value: average, unit }, formatter, t);
  const legend = (type === 'insulin' ? listInsulinAverages(report, formatter, t) : []).map(
    ({ color, label, value }) => html`<p class="legend">${renderSwatch(color)} ${label} <b>${value}</b></p>`,
  );
  return html`<p><b>${t('report.totals.dailyAverage', { amount })}</b></p>
    <small>${t('report.totals.loggedDays', { loggedDayCount, dayCount: report.period.dayCount })}</small>
    ${renderBarChart(series, TOTAL_CHART_SIZE, context)} ${legend}`;
}

function renderMedications({ report, formatter, t }: PdfContext): Html | Html[] {
  if (report.medications.length === 0) return html`<small>${t('report.nothingLogged')}</small>`;
  return report.medications.map((medication) => {
    const { title, subtitle } = describeMedication(medication, formatter, t);
    return html`<p><b>${title}</b> <small>${subtitle}</small></p>`;
  });
}

function renderMoodCounts({ report: { moodCounts }, t }: PdfContext): Html {
  if (moodCounts.every(({ count }) => count === 0)) return html`<small>${t('report.mood.empty')}</small>`;
  const cells = moodCounts.map(
    ({ score, count }) =>
      html`<td width="20%"><b>${count}</b><br /><small>${t(`moods.scores.${score}`)}</small></td>`,
  );
  return html`<table>
    <tr>
      ${cells}
    </tr>
  </table>`;
}

function renderSection(title: string, content: Html | Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderTreatmentSections(context: PdfContext): Html {
  const { t } = context;
  const totals = TOTAL_TYPES.map((type) =>
    renderSection(t(`report.totals.titles.${type}`), renderDailyTotals(type, context)),
  );
  return html`<div class="section columns">${totals}</div>
    <div class="section columns">
      ${renderSection(t('report.medications.title'), renderMedications(context))}
      ${renderSection(t('report.pdf.moodCounts'), renderMoodCounts(context))}
    </div>`;
}
