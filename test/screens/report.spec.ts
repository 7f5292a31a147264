import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { Entry } from '@/lib/api/generated';
import * as reportLoader from '@/lib/report/loadReport';
import { buildMoodLog } from '@/test/factories/moodLogs';
import { buildEntry } from '@/test/factories/records';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveSync } from '@/test/fakes/syncServer';
import {
  addReading,
  enterText,
  pressButton,
  selectOption,
  setOnline,
  triggerEvent,
} from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

const NIGHT_LOWS = [
  buildEntry({ value: 61, occurredAt: '2027-01-05T02:30:00Z' }),
  buildEntry({ value: 62, occurredAt: '2027-01-06T03:30:00Z' }),
  buildEntry({ value: 99, occurredAt: '2027-01-07T03:00:00Z' }),
];

function buildReadings(count: number, overrides: Partial<Entry> = {}) {
  return Array.from({ length: count }, () => buildEntry({ value: 126, ...overrides }));
}

async function renderReport(entries: Entry[], user = buildPatient()) {
  serveSync({ entries });
  await renderApp('/patient/report', user);
}

async function touchChart(name: RegExp, locationX: number) {
  const chart = screen.getByRole('img', { name });
  await triggerEvent(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 314 } } }));
  await triggerEvent(() => fireEvent(chart, 'responderGrant', { nativeEvent: { locationX } }));
}

describe('figures', () => {
  it('says how many more readings are needed', async () => {
    await renderReport(buildReadings(7));

    expect(screen.getByText(/3 more to go/)).toBeOnTheScreen();
  });

  it('shows daily totals without enough readings', async () => {
    await renderReport([buildEntry({ type: 'carbs', value: 45 })]);

    expect(screen.getByRole('button', { name: /g a day on average/ })).toHaveTextContent(/^45/);
  });

  it('includes a pending reading while offline', async () => {
    await renderReport(buildReadings(9));
    await setOnline(false);

    await pressButton('Add a reading');
    await enterText('Glucose reading', '200');
    await pressButton('Save');

    expect(screen.getByTestId('time-in-range')).toHaveTextContent('90%');
  });

  it('leaves out readings before the selected period', async () => {
    await renderReport(buildReadings(10, { occurredAt: '2027-01-01T12:00:00Z' }));

    await selectOption('7 days');

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  it('compares time in range with the previous period', async () => {
    await renderReport([
      ...buildReadings(10),
      ...buildReadings(10, { value: 200, occurredAt: '2026-12-20T12:00:00Z' }),
    ]);

    expect(screen.getByText('100 points up')).toBeOnTheScreen();
  });

  it("shows the average in the patient's unit", async () => {
    await renderReport(buildReadings(10), buildPatient({ unit: 'mmoll' }));

    expect(screen.getByRole('button', { name: /Average/ })).toHaveTextContent(/^7\.0mmol\/L/);
  });

  it('explains a figure when it is pressed', async () => {
    await renderReport(buildReadings(10));

    await pressButton(/Est\. A1c/);

    expect(screen.getByText(/can differ from a lab result/)).toBeOnTheScreen();
  });

  it('shows a lab A1c from before the period', async () => {
    await renderReport([buildEntry({ type: 'a1c', value: 7.2, occurredAt: '2026-10-01T09:00:00Z' })]);

    expect(screen.getByRole('button', { name: /Lab A1c/ })).toHaveTextContent(/7\.2%.*Oct 1, 2026/);
  });

  it('lists a medication with its dose', async () => {
    await renderReport([buildEntry({ type: 'medication', value: 500, medicationName: 'Metformin' })]);

    expect(screen.getByText('Metformin 500 mg')).toBeOnTheScreen();
  });

  it('counts mood check-ins by score', async () => {
    serveSync({ moodLogs: [buildMoodLog({ score: 4 }), buildMoodLog({ score: 4 })] });

    await renderApp('/patient/report');

    expect(screen.getByRole('img', { name: 'Good: 2' })).toBeOnTheScreen();
  });

  it('shows long-acting insulin apart from mealtime insulin', async () => {
    await renderReport([
      buildEntry({ type: 'insulin', value: 18, insulinActionClass: 'long' }),
      buildEntry({ type: 'insulin', value: 6, insulinActionClass: 'rapid' }),
    ]);

    await selectOption('Insulin');

    expect(screen.getByRole('button', { name: /Long-acting/ })).toHaveTextContent(
      'Long-acting18 unitsMealtime6 units',
    );
  });
});

describe('charts', () => {
  it.each([
    [/^Glucose by time of day/, '126 mg/dL · Jan 8, 2:00 PM'],
    [/^Average by day/, '126 mg/dL · Fri, Jan 8'],
  ])('shows the nearest value when %s is touched', async (name, expectedText) => {
    await renderReport(buildReadings(10));

    await touchChart(name, 310);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('findings', () => {
  it('opens only the days of a finding', async () => {
    await renderReport([...buildReadings(10), ...NIGHT_LOWS]);

    await pressButton(/Lows overnight/);

    expect(screen.getAllByText(/^\d+ mg\/dL$/).map((text) => text.children[0])).toEqual([
      '62\u00a0mg/dL',
      '61\u00a0mg/dL',
    ]);
  });
});

describe('loading', () => {
  it('shows no figures until the history has reached the phone', async () => {
    fakeApi.setPending('POST /sync');

    await renderApp('/patient/report');

    expect(screen.getByText('Fetching your logbook')).toBeOnTheScreen();
  });

  it('offers a retry when the records cannot be read', async () => {
    jest.spyOn(reportLoader, 'loadReport').mockRejectedValue(new Error('SQLITE_IOERR'));

    await renderReport([]);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('does not build the report again after a save while the tab is hidden', async () => {
    await renderReport(buildReadings(10));
    await triggerEvent(() => router.navigate('/patient/logbook'));
    const loadReport = jest.spyOn(reportLoader, 'loadReport');

    await addReading('140');

    expect(loadReport).not.toHaveBeenCalled();
  });
});

describe('the PDF', () => {
  async function sharePdf(optionName: RegExp) {
    await pressButton('Share as PDF');
    await pressButton(optionName);
    return device.exportedFiles.printPdf.mock.lastCall?.[1];
  }

  it('is shared while offline', async () => {
    await renderReport(buildReadings(10));
    await setOnline(false);

    await sharePdf(/One page/);

    expect(device.exportedFiles.shareFile).toHaveBeenCalledWith(
      'file:///exports/evenday-report-2026-12-26_2027-01-08.pdf',
      'pdf',
    );
  });

  it('prints markup in a name literally', async () => {
    await renderReport([], { ...buildPatient(), displayName: 'Zoë <b>李</b>' });

    expect(await sharePdf(/One page/)).toContain('Zoë &#60;b&#62;李&#60;/b&#62;');
  });

  it('has no notes in the summary', async () => {
    await renderReport([buildEntry({ note: 'Felt shaky' })]);

    expect(await sharePdf(/One page/)).not.toContain('Felt shaky');
  });

  it('has escaped notes in the logbook pages', async () => {
    await renderReport([buildEntry({ note: '<img> & tea' })]);

    expect(await sharePdf(/Summary and logbook/)).toContain('&#60;img&#62; &#38; tea');
  });

  it('reports a failure to print', async () => {
    await renderReport([]);
    device.exportedFiles.printPdf.mockRejectedValue(new Error('ENOSPC'));

    await sharePdf(/One page/);

    expect(screen.getByText(/free space/)).toBeOnTheScreen();
  });
});
