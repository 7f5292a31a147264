import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DAY_MS } from '@/domain/calendar';
import { buildMoodLog } from '@/test/factories/moodLogs';
import { buildSyncResult, getTimestamp } from '@/test/factories/records';
import { fakeApi } from '@/test/fakes/api';
import { phoneLocale } from '@/test/fakes/localization';
import { listUploadedRecords, serveSync } from '@/test/fakes/syncServer';
import {
  enterText,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
  setOnline,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

describe('mood check-in', () => {
  it('saves a score, tags and a note from Home', async () => {
    await renderApp();

    await pressButton('Good');
    await pressControl('checkbox', 'Proud');
    await pressButton('Add note');
    await enterText('Note', ' First 5K ');
    await pressButton('Save');

    expect(listUploadedRecords('moodLogs')).toMatchObject([{ score: 4, tags: ['proud'], note: 'First 5K' }]);
  });

  it('requires a score', async () => {
    await renderApp('/moods/new');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the face that comes closest.');
  });

  it('refuses a time in the future', async () => {
    await renderApp('/moods/new?score=3');
    await pickDate('Time: Now', '2027-01-08T15:00:00Z');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(listUploadedRecords('moodLogs')).toEqual([]);
  });

  it('is pending while offline', async () => {
    await renderApp('/wellbeing');
    await setOnline(false);

    await pressButton('Okay');
    await pressButton('Save');

    expect(screen.getByText('pending')).toBeOnTheScreen();
  });

  it('offers an exercise after a low score', async () => {
    await renderApp('/wellbeing');
    await pressButton('Bad');
    await pressButton('Save');

    await pressButton('Paced breathing');

    expect(screen.getByRole('button', { name: 'Start · 3 min' })).toBeOnTheScreen();
  });

  it('shows crisis help after a note about self-harm', async () => {
    await renderApp('/moods/new?score=3');
    await pressButton('Add note');
    await enterText('Note', 'I want to kill myself');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});

describe('mood history', () => {
  it('invites a first check-in', async () => {
    await renderApp('/moods');

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('adds older check-ins to the chart for 30 days', async () => {
    serveSync({
      moodLogs: [buildMoodLog(), buildMoodLog({ score: 2, occurredAt: getTimestamp(-7 * DAY_MS) })],
    });
    await renderApp('/moods');
    expect(screen.getByRole('img', { name: /great\. Jan 8: 4$/ })).toBeOnTheScreen();

    await selectOption('30 days');

    expect(screen.getByRole('img', { name: /Jan 1: 2; Jan 8: 4$/ })).toBeOnTheScreen();
  });

  it('displays an unknown tag as stored', async () => {
    serveSync({ moodLogs: [buildMoodLog({ tags: ['burned_out', 'night_shift'] })] });

    await renderApp('/moods');

    expect(screen.getByText(/Burned out · night_shift/)).toBeOnTheScreen();
  });

  it('keeps the ID, the time and an unknown tag through an edit', async () => {
    const moodLog = buildMoodLog({ tags: ['night_shift'], occurredAt: getTimestamp(-DAY_MS) });
    serveSync({ moodLogs: [moodLog] });
    await renderApp('/moods');

    await pressButton(/^Good/);
    await selectOption('Great');
    await pressButton('Save');

    const { id, tags, occurredAt } = moodLog;
    expect(listUploadedRecords('moodLogs')).toMatchObject([{ id, tags, occurredAt, score: 5 }]);
  });

  it('removes a deleted check-in', async () => {
    serveSync({ moodLogs: [buildMoodLog()] });
    await renderApp('/moods');

    await pressButton(/^Good/);
    await pressButton('Delete check-in');

    expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('opens a rejected check-in with the reason', async () => {
    const moodLog = buildMoodLog();
    serveSync({ moodLogs: [moodLog] });
    await renderApp('/moods');
    fakeApi.setResponse(
      'POST /sync',
      buildSyncResult({ rejectedRecords: [{ id: moodLog.id, code: 'time_out_of_range' }] }),
    );
    await pressButton(/^Good/);
    await pressButton('Save');

    await pressButton(/Fix it/);

    expect(screen.getByRole('alert')).toHaveTextContent(/because of its date/);
  });
});

describe('crisis help', () => {
  it.each([
    ['US', 'Call 988', 'tel:988'],
    ['US', 'Text 988', 'sms:988'],
    ['GB', 'Call 116 123', 'tel:116123'],
    ['ES', 'Emergency: call 112', 'tel:112'],
  ])('in %s, "%s" opens %s while offline', async (regionCode, buttonName, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    phoneLocale.regionCode = regionCode;
    await renderApp('/wellbeing');
    await setOnline(false);

    await pressButton('Get crisis help now');
    await pressButton(buttonName);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('refers to the local emergency number in a region without a line', async () => {
    phoneLocale.regionCode = 'JP';
    await renderApp('/wellbeing');

    await pressButton('Get crisis help now');

    expect(screen.getByText(/your local emergency number/)).toBeOnTheScreen();
  });

  it('shows the number on a device that cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles tel:'));
    await renderApp('/wellbeing');

    await pressButton('Get crisis help now');
    await pressButton('Call 988');

    expect(screen.getByText(/Use a phone to reach 988/)).toBeOnTheScreen();
  });
});
