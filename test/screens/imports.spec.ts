import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '@/domain/calendar';
import { MAX_IMPORT_BYTES } from '@/domain/imports';
import type { ImportResult, ImportSummary } from '@/lib/api/generated';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { serveSync } from '@/test/fakes/syncServer';
import { advanceTime, pressButton, pressControl, selectOption, setOnline } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

const SUMMARY: ImportSummary = {
  id: 'import-1',
  fileName: 'clarity.csv',
  format: 'dexcom_clarity',
  timezone: 'UTC',
  entryCounts: { glucose: 2000, carbs: 16, insulin: 0, activity: 0, medication: 0, a1c: 0 },
  firstOccurredAt: '2027-01-01T00:00:00Z',
  lastOccurredAt: '2027-01-08T10:00:00Z',
  createdAt: '2027-01-08T12:00:00Z',
};

function serveImportResult(overrides: Partial<ImportResult> = {}) {
  fakeApi.setResponse('POST /imports', {
    ...SUMMARY,
    dateOrder: null,
    duplicateCount: 0,
    excludedCount: 0,
    scanCount: 0,
    alertCounts: { low: 0, high: 0 },
    resemblances: [],
    skippedRowCount: 0,
    skippedRows: [],
    ...overrides,
  } satisfies ImportResult);
}

async function selectFile(byteCount = 1000) {
  device.pickDocument.mockResolvedValue({ name: 'clarity.csv', byteCount, formPart: new Blob() });
  await pressButton('Choose a file');
}

async function renderPreview(byteCount?: number) {
  await renderApp('/imports');
  await selectFile(byteCount);
}

function listUploadedValues(fieldName: string) {
  return fakeApi.listRequests('POST /imports').flatMap(({ body }) => (body as FormData).getAll(fieldName));
}

beforeEach(() => {
  fakeApi.setResponse('GET /imports', { items: [], nextCursor: null });
  serveImportResult();
});

describe('the preview', () => {
  it('is a dry run', async () => {
    await renderPreview();

    expect(listUploadedValues('dryRun')).toEqual(['true']);
  });

  it('aborts its upload on Cancel', async () => {
    fakeApi.setPending('POST /imports');
    await renderPreview();

    await pressButton('Cancel');

    expect(fakeApi.listRequests('POST /imports').map(({ signal }) => signal?.aborted)).toEqual([true]);
  });

  it('describes the file by format, dates, time zone and count', async () => {
    await renderPreview();

    for (const expectedText of ['Dexcom Clarity', 'Jan 1, 2027 – Jan 8, 2027', 'UTC', '2,000 entries']) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it.each<[RegExp, Partial<ImportResult>]>([
    [/^12 already imported/, { duplicateCount: 12 }],
    [/^3 sensor scans/, { scanCount: 3 }],
    [
      /^Line 14 · Glucose/,
      { skippedRowCount: 1, skippedRows: [{ line: 14, reason: 'value_out_of_range', entryType: 'glucose' }] },
    ],
    [
      /^2 entries look like ones you already logged, such as 45 g/,
      {
        resemblances: [
          { type: 'carbs', entryCount: 2, example: { value: 45, occurredAt: SUMMARY.lastOccurredAt } },
        ],
      },
    ],
  ])('reports %s', async (expectedText, overrides) => {
    serveImportResult(overrides);

    await renderPreview();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no import when the file has nothing new', async () => {
    serveImportResult({ entryCounts: { ...SUMMARY.entryCounts, glucose: 0, carbs: 0 }, duplicateCount: 5 });

    await renderPreview();

    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it("can use the phone's time zone in place of the profile's", async () => {
    serveImportResult({ timezone: 'Europe/Madrid' });
    await renderApp('/imports', { ...buildPatient(), timezone: 'Europe/Madrid' });
    await pressButton('Not now');
    await selectFile();

    await pressButton(/Time zone of the file/);
    await selectOption('UTC');

    expect(listUploadedValues('timezone')).toEqual(['Europe/Madrid', 'UTC']);
  });

  it.each([
    ['unknown_format', /Dexcom Clarity, FreeStyle LibreView, mySugr, Evenday/],
    ['malformed_csv', /Line 7/],
    ['invalid_encoding', /CSV UTF-8/],
    ['timeout', /took too long/],
  ] as const)('names the cause of %s', async (code, expectedText) => {
    fakeApi.setError('POST /imports', code, { line: 7 });

    await renderPreview();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('refuses a file over the size limit', async () => {
    await renderPreview(MAX_IMPORT_BYTES + 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 25 MB/);
  });
});

describe('the import', () => {
  it('leaves out a type that is switched off', async () => {
    await renderPreview();

    await pressControl('switch', /Carbs/);
    await pressButton('Import 2,000 entries');

    expect(listUploadedValues('excludedTypes').at(-1)).toBe('carbs');
  });

  it('shows progress while it runs', async () => {
    await renderPreview();
    fakeApi.setPending('POST /imports');

    await pressButton('Import 2,016 entries');

    expect(screen.getByRole('progressbar', { name: 'Sending your file' })).toBeOnTheScreen();
  });

  it('shows one alert for all very low and very high readings', async () => {
    serveImportResult({ alertCounts: { low: 3, high: 1 } });
    await renderPreview();

    await pressButton('Import 2,016 entries');

    expect(
      screen.getByText(/^3 imported readings were under 54 mg\/dL\. 1 imported reading was over 300/),
    ).toBeOnTheScreen();
  });

  it('can be retried after a connection failure', async () => {
    await renderPreview();
    fakeApi.setError('POST /imports', 'unreachable');
    await pressButton('Import 2,016 entries');
    serveImportResult();

    await pressButton(/Retry/);

    expect(screen.getByText('2,016 entries added')).toBeOnTheScreen();
  });

  it('says that the entries are saved when only the sync fails', async () => {
    await renderPreview();
    fakeApi.setError('POST /sync', 'unreachable');

    await pressButton('Import 2,016 entries');

    expect(screen.getByText(/saved in your account/)).toBeOnTheScreen();
  });

  it('retries a failed sync unprompted', async () => {
    await renderPreview();
    fakeApi.setError('POST /sync', 'unreachable');
    await pressButton('Import 2,016 entries');
    serveSync();

    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText(/saved in your account/)).toBeNull();
  });

  it('cannot start offline', async () => {
    await renderApp('/imports');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });

  it('counts as undone when another phone has undone it', async () => {
    fakeApi.setResponse('GET /imports', { items: [SUMMARY], nextCursor: null });
    fakeApi.setError('DELETE /imports/import-1', 'not_found');
    await renderApp('/imports');

    await pressButton(/2,016 entries/);
    await pressButton('Undo import');

    expect(screen.getByText('Import undone')).toBeOnTheScreen();
  });
});
