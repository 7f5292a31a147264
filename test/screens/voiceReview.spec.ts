import { screen } from '@testing-library/react-native';
import { MAX_NOTE_LENGTH } from '@/domain/entries';
import { CONFIRM_DELAY_MS } from '@/lib/voice/useConfirmDelay';
import { buildPatient } from '@/test/factories/users';
import { listUploadedRecords } from '@/test/fakes/syncServer';
import { advanceTime, enterText, pickDate, pressButton, selectOption } from '@/test/support/interactions';
import { launchApp, renderApp } from '@/test/support/renderApp';

const PROMPT = 'What would you like to log?';

async function typeSentence(sentence: string, label = PROMPT) {
  await enterText(label, sentence);
  await pressButton('Continue');
  await advanceTime(CONFIRM_DELAY_MS);
}

async function renderReview(sentence: string, patient = buildPatient()) {
  await renderApp('/voice', patient);
  await typeSentence(sentence);
}

async function confirmEntries() {
  await pressButton(/^Confirm/);
  return listUploadedRecords('entries');
}

describe('drafts', () => {
  it('saves nothing before Confirm', async () => {
    await renderReview('sugar 120');

    expect(listUploadedRecords('entries')).toEqual([]);
  });

  it('saves an edited value', async () => {
    await renderReview('ate 45 grams of carbs');

    await pressButton('Edit Carbs 45');
    await enterText('Grams of carbs', '54');

    expect(await confirmEntries()).toMatchObject([{ value: 54, source: 'voice' }]);
  });

  it('saves an edited type in the unit of that type', async () => {
    await renderReview('took 30 units of Humalog');

    await pressButton('Edit Insulin 30');
    await selectOption('Carbs');

    expect(await confirmEntries()).toMatchObject([{ type: 'carbs', value: 30, unit: 'g', rxcui: null }]);
  });

  it('saves an edited glucose unit', async () => {
    await renderReview('sugar 25');

    await pressButton('Edit Glucose 25');
    await selectOption('mmol/L');

    expect(await confirmEntries()).toMatchObject([{ value: 450 }]);
  });

  it('saves an edited time', async () => {
    await renderReview('sugar 120');

    await pressButton('Edit Glucose 120');
    await pickDate(/^Time/, '2027-01-07T08:00:00Z');

    expect(await confirmEntries()).toMatchObject([{ occurredAt: '2027-01-07T08:00:00.000Z' }]);
  });

  it('leaves out a removed draft', async () => {
    await renderReview('sugar 120 and 45 grams of carbs');

    await pressButton('Remove Glucose 120');

    expect(await confirmEntries()).toMatchObject([{ type: 'carbs' }]);
  });

  it('keeps the drafts when another sentence holds no entry', async () => {
    await renderReview('sugar 120');

    await pressButton('Type more');
    await typeSentence('hello there');

    expect(await confirmEntries()).toMatchObject([{ value: 120 }]);
  });

  it('asks before closing discards them', async () => {
    await renderReview('sugar 120');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('refuses text that is too long to keep as a note', async () => {
    await renderApp('/voice');

    await enterText(PROMPT, 'a'.repeat(MAX_NOTE_LENGTH + 1));

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('a follow-up question', () => {
  beforeEach(() => renderReview('went for a walk'));

  it('is answered by a tap', async () => {
    await pressButton('30 min');

    expect(await confirmEntries()).toMatchObject([{ activityKind: 'walk', value: 30 }]);
  });

  it('is answered with the keypad', async () => {
    await pressButton('Other');
    await enterText('Minutes of activity', '25');

    expect(await confirmEntries()).toMatchObject([{ activityKind: 'walk', value: 25 }]);
  });

  it('is not saved without an answer', async () => {
    await pressButton('Type more');
    await typeSentence('sugar 120', 'How long did you walk?');

    expect(await confirmEntries()).toMatchObject([{ type: 'glucose' }]);
  });
});

describe('safeguards', () => {
  it('ignores the second tap of a double tap that lands on Confirm', async () => {
    await renderApp('/voice');
    await enterText(PROMPT, 'sugar 120');

    await pressButton('Continue');

    expect(await confirmEntries()).toEqual([]);
  });

  it("shows the range message in the patient's unit", async () => {
    await renderReview('sugar 40 mmol/L', buildPatient({ unit: 'mmoll' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value between 1.1 and 33.3 mmol/L');
  });

  it('disables Confirm while a value is out of range', async () => {
    await renderReview('sugar 700 and 45 grams of carbs');

    expect(screen.getByRole('button', { name: 'Confirm 2 entries' })).toBeDisabled();
  });

  it('saves nothing while the open editor holds an invalid value', async () => {
    await renderReview('sugar 120 and 45 grams of carbs');

    await pressButton('Edit Glucose 120');
    await enterText('Glucose reading', '700');

    expect(await confirmEntries()).toEqual([]);
  });

  it('offers 5.5 as mmol/L on an mg/dL profile', async () => {
    await renderReview('sugar 5.5');

    await pressButton('Use 5.5 mmol/L (99 mg/dL)');

    expect(await confirmEntries()).toMatchObject([{ value: 99 }]);
  });

  it('raises the alert for a very low reading', async () => {
    await renderReview('sugar 48');

    await confirmEntries();

    expect(screen.getByText('48 mg/dL is very low')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, save 60 units', [6, 60]],
    ['Go back and check', [6]],
  ])('follows "%s" in the prompt for an unusually high dose', async (choice, expectedValues) => {
    await renderReview('took 6 units');
    await confirmEntries();
    await launchApp('/voice');
    await typeSentence('took 60 units');

    await confirmEntries();
    await pressButton(choice);

    expect(listUploadedRecords('entries')).toMatchObject(expectedValues.map((value) => ({ value })));
  });
});
