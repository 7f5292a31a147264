import type { TFunction } from 'i18next';
import type { PatientReport } from '@/lib/api/generated';
import type { PageLayout } from '@/lib/device/exportedFiles';
import type { PatientFormatter } from '@/lib/format/patientFormatter';
import { COLOR_SCHEMES } from '@/lib/theme/tokens';
import { html } from './html';

export interface PdfContext {
  report: PatientReport;
  formatter: PatientFormatter;
  t: TFunction;
}

export const PDF_COLORS = COLOR_SCHEMES.light;

const MARGIN_POINTS = 32;
const A4_PAGE: PageLayout = { width: 595, height: 842, margin: MARGIN_POINTS };
const LETTER_PAGE: PageLayout = { width: 612, height: 792, margin: MARGIN_POINTS };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'SV', 'VE', 'PH'];

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
}

// Printing can drop CSS backgrounds, so every fill is an SVG shape.
export const PDF_STYLES = html`<style>
  @page {
    margin: ${MARGIN_POINTS}pt;
  }
  * {
    margin: 0;
    box-sizing: border-box;
  }
  body {
    font:
      11px/1.3 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${PDF_COLORS.text};
    overflow-wrap: anywhere;
  }
  header {
    border-bottom: 2px solid ${PDF_COLORS.primary};
    padding-bottom: 6px;
  }
  h1 {
    font-size: 20px;
  }
  h2 {
    font-size: 12.5px;
    margin-bottom: 3px;
  }
  small {
    font-size: 10px;
    font-weight: normal;
    color: ${PDF_COLORS.textSecondary};
  }
  footer {
    margin-top: 8px;
    padding-top: 4px;
    border-top: 1px solid ${PDF_COLORS.divider};
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  td,
  th {
    padding: 1.5px 0;
    text-align: left;
    vertical-align: top;
    border-bottom: 1px solid ${PDF_COLORS.divider};
  }
  .columns {
    display: flex;
    gap: 18px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .section {
    margin-top: 13px;
    break-inside: avoid;
  }
  .end {
    text-align: right;
  }
  .headline {
    font-size: 28px;
    line-height: 1.1;
  }
  .figures {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 6px 8px;
  }
  .figures b {
    font-size: 17px;
  }
  .figures small,
  .legend {
    display: inline-block;
    margin-right: 4px;
    font-size: 10px;
  }
  .chart {
    display: block;
    width: 100%;
    overflow: visible;
    font-size: 10px;
    fill: ${PDF_COLORS.textSecondary};
  }
  .value {
    font-size: 9px;
    text-anchor: middle;
    fill: ${PDF_COLORS.text};
    stroke: ${PDF_COLORS.surface};
    stroke-width: 3px;
    stroke-linejoin: round;
    paint-order: stroke;
  }
  .logbook {
    break-before: page;
  }
  .logbook table {
    table-layout: fixed;
  }
</style>`;
