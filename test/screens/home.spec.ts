import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/calendar';
import type { SyncRequest } from '@/lib/api/generated';
import { buildEntry, buildSyncResult, getTimestamp } from '@/test/factories/records';
import { fakeApi } from '@/test/fakes/api';
import { listUploadedRecords, serveSync } from '@/test/fakes/syncServer';
import { addReading, advanceTime, pressButton, selectOption, setOnline } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

describe('Home', () => {
  it('shows the empty state for a new patient', async () => {
    await renderApp();

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  it('does not claim an empty logbook before the first sync', async () => {
    fakeApi.setPending('POST /sync');

    await renderApp();

    expect(screen.getByText('Fetching your logbook')).toBeOnTheScreen();
  });

  it.each([
    { age: 'a recent', ageMs: HOUR_MS, expectedText: '111' },
    { age: 'an old', ageMs: 30 * DAY_MS, expectedText: 'Fetching your logbook' },
  ])(
    'shows "$expectedText" when an unfinished first sync has brought $age reading',
    async ({ ageMs, expectedText }) => {
      const entries = [buildEntry({ value: 111, occurredAt: getTimestamp(-ageMs) })];
      fakeApi.setHandler('POST /sync', () => {
        fakeApi.setPending('POST /sync');
        return buildSyncResult({ entries, hasMore: true });
      });

      await renderApp();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows a reading that is saved just after midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:59Z'));
    await renderApp();
    await advanceTime(2 * SECOND_MS);

    await addReading('123');

    expect(screen.getByText('1 of 1 today')).toBeOnTheScreen();
  });

  it("shows today's share of readings in range", async () => {
    serveSync({ entries: [70, 180, 181, 100].map((value) => buildEntry({ value })) });

    await renderApp();

    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it('says that there are no readings today instead of 0%', async () => {
    serveSync({ entries: [buildEntry({ occurredAt: getTimestamp(-2 * DAY_MS) })] });

    await renderApp();

    expect(screen.getByText('No readings today')).toBeOnTheScreen();
    expect(screen.queryByText('0%')).toBeNull();
  });

  it('shows the age of the last insulin dose', async () => {
    serveSync({
      entries: [buildEntry({ type: 'insulin', value: 6, occurredAt: getTimestamp(-84 * MINUTE_MS) })],
    });

    await renderApp();

    expect(screen.getByText('Last insulin · 1 h 24 min ago')).toBeOnTheScreen();
  });

  it('shows the nearest reading when the chart is touched', async () => {
    serveSync({
      entries: [buildEntry({ value: 95, occurredAt: getTimestamp(-23 * HOUR_MS) }), buildEntry()],
    });
    await renderApp();
    const chart = screen.getByRole('img', { name: /2 readings in the last 24 hours/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 314 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });

    expect(screen.getByText('95 mg/dL · 3:00 PM')).toBeOnTheScreen();
  });

  it('opens offline with the stored history', async () => {
    serveSync({ entries: [buildEntry({ value: 111 })] });
    await renderApp();
    await setOnline(false);

    await launchApp();

    expect(screen.getByText('111')).toBeOnTheScreen();
  });

  it('shows an error, not an empty state, when the cache cannot be read', async () => {
    await renderApp();
    for (const database of device.sqlite.databases.values()) database.run('DROP VIEW records');

    await launchApp();

    expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  });
});

describe('Logbook', () => {
  it('totals doses of 1.1 and 2.2 as 3.3', async () => {
    serveSync({ entries: [1.1, 2.2].map((value) => buildEntry({ type: 'insulin', value })) });

    await renderApp('/patient/logbook');

    expect(screen.getByText('3.3 units')).toBeOnTheScreen();
  });

  it('shows the empty state of a filter without entries', async () => {
    serveSync({ entries: [buildEntry()] });
    await renderApp('/patient/logbook');

    await selectOption('Carbs');

    expect(screen.getByText('Nothing of this kind yet')).toBeOnTheScreen();
  });

  it('lists imported meter readings one by one', async () => {
    serveSync({ entries: [100, 110].map((value) => buildEntry({ value, source: 'import' })) });

    await renderApp('/patient/logbook');

    expect(screen.getByText('110 mg/dL')).toBeOnTheScreen();
  });

  it('shows sensor readings only after their row is expanded', async () => {
    serveSync({ entries: Array.from({ length: 20 }, () => buildEntry({ value: 110, source: 'import' })) });
    await renderApp('/patient/logbook');
    expect(screen.queryByText('110 mg/dL')).toBeNull();

    await pressButton(/20 sensor readings/);

    expect(screen.getAllByText('110 mg/dL')).not.toHaveLength(0);
  });

  it('removes a deleted entry', async () => {
    serveSync({ entries: [buildEntry()] });
    await renderApp('/patient/logbook');

    await pressButton(/120 mg\/dL/);
    await pressButton('Delete entry');

    expect(screen.getByText('Your logbook is empty')).toBeOnTheScreen();
  });

  it('keeps an entry saved offline as pending after a restart', async () => {
    await renderApp('/patient/logbook');
    await setOnline(false);
    await addReading('120');

    await launchApp('/patient/logbook');

    expect(screen.getByText('pending')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  it('retries unprompted after a server failure', async () => {
    await renderApp();
    fakeApi.setError('POST /sync', 'database_unavailable');
    await addReading('120');
    serveSync();

    await advanceTime(2 * SECOND_MS);

    expect(listUploadedRecords('entries')).toHaveLength(2);
    expect(screen.queryByText('pending')).toBeNull();
  });

  it('leads from a rejected entry to the reason', async () => {
    await renderApp();
    fakeApi.setHandler('POST /sync', ({ body }) => {
      const { entries = [] } = body as SyncRequest;
      return buildSyncResult({
        rejectedRecords: entries.map(({ id }) => ({ id, code: 'time_out_of_range' })),
      });
    });
    await addReading('120');

    await pressButton(/Fix it/);

    expect(screen.getByRole('alert')).toHaveTextContent(/because of its date/);
  });
});
