import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '@/test/factories/records';
import { buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { listUploadedRecords, serveSync } from '@/test/fakes/syncServer';
import { enterText, pickDate, pressButton, selectOption, setOnline } from '@/test/support/interactions';
import { device, renderApp } from '@/test/support/renderApp';

async function saveReading(valueText: string) {
  await enterText('Glucose reading', valueText);
  await pressButton('Save');
}

describe('adding a reading', () => {
  it('takes two taps plus the digits from Home', async () => {
    await renderApp();

    await pressButton('Add');
    await saveReading('120');

    expect(screen.getByText('1 of 1 today')).toBeOnTheScreen();
  });

  it("shows the range message in the patient's unit", async () => {
    await renderApp('/entries/new', buildPatient({ unit: 'mmoll' }));

    await saveReading('33.4');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 1.1 and 33.3 mmol/L');
  });

  it('offers 5.5 as mmol/L on an mg/dL profile', async () => {
    await renderApp('/entries/new');
    await saveReading('5.5');

    await pressButton('Use 5.5 mmol/L (99 mg/dL)');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ value: 99 }]);
  });

  it('saves the chosen time and context', async () => {
    await renderApp('/entries/new');

    await pickDate('Time: Now', '2027-01-07T08:00:00Z');
    await selectOption('Fasting');
    await saveReading('101');

    expect(listUploadedRecords('entries')).toMatchObject([
      { occurredAt: '2027-01-07T08:00:00.000Z', glucoseContext: 'fasting' },
    ]);
  });

  it('keeps the form open with an error when the phone cannot store the entry', async () => {
    await renderApp('/entries/new');
    jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await saveReading('120');

    expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
    expect(screen.getByLabelText('Glucose reading')).toHaveDisplayValue('120');
  });

  it('saves one entry after a double tap on Save', async () => {
    await renderApp('/entries/new');
    await enterText('Glucose reading', '120');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toHaveLength(1);
  });

  it('asks before discarding a typed value', async () => {
    await renderApp();
    await pressButton('Add');
    await enterText('Glucose reading', '120');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('adding several types in one visit', () => {
  it('saves every type that has a value', async () => {
    await renderApp('/entries/new');
    await enterText('Glucose reading', '120');
    await selectOption('Carbs');
    await enterText('Grams of carbs', '45');

    await pressButton('Save 2 entries');

    expect(listUploadedRecords('entries')).toMatchObject([{ value: 120 }, { value: 45 }]);
  });

  it('asks for the missing dose instead of dropping a typed name', async () => {
    await renderApp('/entries/new');
    await enterText('Glucose reading', '120');
    await selectOption('Medication');
    await enterText('Medication name', 'Metformin');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  });

  it('saves nothing while another type has an invalid value', async () => {
    await renderApp('/entries/new');
    await enterText('Glucose reading', '700');
    await selectOption('Carbs');
    await enterText('Grams of carbs', '45');

    await pressButton('Save 2 entries');

    expect(listUploadedRecords('entries')).toEqual([]);
  });
});

describe('the glucose alert', () => {
  it('shows the care plan for a very low reading saved offline', async () => {
    await renderApp('/entries/new', buildPatient({ carePlan: 'One juice box' }));
    await setOnline(false);

    await saveReading('53');

    expect(screen.getByText('One juice box')).toBeOnTheScreen();
  });

  it('does not appear again when the reading syncs', async () => {
    await renderApp('/entries/new');
    await setOnline(false);
    await saveReading('301');
    await pressButton('Got it');

    await setOnline(true);

    expect(screen.queryByText('301 mg/dL is very high')).toBeNull();
  });
});

describe('insulin names', () => {
  async function openDoseForm() {
    await renderApp('/entries/new?type=insulin');
    await enterText('Units of insulin', '6');
  }

  it("saves the rxcui of a result from the server's list", async () => {
    fakeApi.setResponse('GET /drugs', {
      items: [{ name: 'New insulin', brandName: 'Novum', rxcui: '42', actionClass: 'long' }],
    });
    await openDoseForm();

    await enterText('Insulin name', 'novu');
    await pressButton('Novum');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ insulinName: 'Novum', rxcui: '42' }]);
  });

  it('accepts free text when the search fails', async () => {
    fakeApi.setError('GET /drugs', 'internal_error');
    await openDoseForm();

    await enterText('Insulin name', 'Blue pen');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([
      { insulinName: 'Blue pen', insulinActionClass: 'unknown' },
    ]);
  });

  it('offers a recent name in one tap', async () => {
    serveSync({ entries: [buildEntry({ type: 'insulin', value: 18, insulinName: 'Lantus' })] });
    await openDoseForm();

    await selectOption('Lantus');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ rxcui: '261551', insulinActionClass: 'long' }]);
  });
});

describe('medications and lab results', () => {
  it('saves a medication with its name and unit', async () => {
    await renderApp('/entries/new?type=medication');

    await enterText('Dose', '2');
    await selectOption('tablets');
    await enterText('Medication name', 'Metformin');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([
      { medicationName: 'Metformin', value: 2, unit: 'tablets' },
    ]);
  });

  it('saves an A1c in mmol/mol', async () => {
    await renderApp('/entries/new?type=a1c');

    await selectOption('mmol/mol');
    await enterText('A1c result', '53');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ type: 'a1c', value: 53, unit: 'mmolmol' }]);
  });
});

describe('editing', () => {
  it('keeps 100 mg/dL when only the note of a 5.6 mmol/L reading changes', async () => {
    const entry = buildEntry({ value: 100, note: 'Before' });
    serveSync({ entries: [entry] });
    await renderApp('/patient/logbook', buildPatient({ unit: 'mmoll' }));
    await pressButton(/5\.6 mmol\/L/);

    await enterText('Note', 'After');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ id: entry.id, value: 100, note: 'After' }]);
  });

  it('keeps the action class of an imported dose that has no name', async () => {
    serveSync({
      entries: [buildEntry({ type: 'insulin', value: 18, source: 'import', insulinActionClass: 'long' })],
    });
    await renderApp('/patient/logbook');
    await pressButton(/18 units/);

    await enterText('Units of insulin', '19');
    await pressButton('Save');

    expect(listUploadedRecords('entries')).toMatchObject([{ value: 19, insulinActionClass: 'long' }]);
  });

  it('says so when the entry no longer exists', async () => {
    await renderApp('/entries/unknown-id');

    expect(screen.getByText('This has been deleted')).toBeOnTheScreen();
  });
});
