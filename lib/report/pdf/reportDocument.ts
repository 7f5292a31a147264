import type { Entry } from '@/lib/api/generated';
import { renderGlucoseSections } from './glucoseSections';
import { html, type Html } from './html';
import { renderLogbookDays } from './logbookPages';
import { PDF_STYLES, type PdfContext } from './page';
import { renderTreatmentSections } from './treatmentSections';

function renderHeader(title: string, { report, formatter, t }: PdfContext): Html {
  const { patient, period, targetRange } = report;
  const target = t('report.pdf.targetRange', {
    low: formatter.formatGlucose(targetRange.rangeLow),
    high: formatter.formatGlucoseWithUnit(targetRange.rangeHigh),
  });
  return html`<header class="columns">
    <div>
      <small>${t('common.appName')} · ${title}</small>
      <h1>${patient.displayName}</h1>
    </div>
    <div class="end">
      <h2>
        ${formatter.formatDate(period.startDate, 'withYear')} –
        ${formatter.formatDate(period.endDate, 'withYear')}
      </h2>
      <p>
        ${t('report.dayCount', { count: period.dayCount })} ·
        ${t('report.pdf.timeZone', { timeZone: period.timeZone })}
      </p>
      <p>${t(`report.pdf.diabetesTypes.${patient.diabetesType}`)} · ${target}</p>
    </div>
  </header>`;
}

/** The summary page, then logbook pages unless `logbookEntries` (oldest first) is empty. It loads no resource. */
export function renderReportDocument(context: PdfContext, logbookEntries: Entry[]): string {
  const { t } = context;
  const logbook = html`<div class="logbook">
    ${renderHeader(t('logbook.title'), context)} ${renderLogbookDays(logbookEntries, context)}
  </div>`;
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${t('report.pdf.title')}</title>
        ${PDF_STYLES}
      </head>
      <body>
        <main>
          ${renderHeader(t('report.pdf.title'), context)} ${renderGlucoseSections(context)}
          ${renderTreatmentSections(context)}
          <footer><small>${t('report.pdf.footnote')}</small></footer>
        </main>
        ${logbookEntries.length > 0 && logbook}
      </body>
    </html>`.markup;
}
