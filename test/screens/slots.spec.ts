import { screen } from '@testing-library/react-native';
import type { Slot } from '@/lib/api/generated';
import { buildAppointment, buildSlot, CLINICIAN } from '@/test/factories/appointments';
import { buildClinician, buildPatient } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { phoneLocale } from '@/test/fakes/localization';
import { enterText, pickDate, pressButton, selectOption, setOnline } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const BOOKING_PATH = `/appointments/book/${CLINICIAN.id}`;
const FIRST_SLOT = buildSlot('2027-01-11T09:00:00.000Z');
const SECOND_SLOT = buildSlot('2027-01-11T09:30:00.000Z');

function serveAvailability(...items: Slot[]) {
  fakeApi.setResponse(`GET /clinicians/${CLINICIAN.id}/slots`, { clinician: CLINICIAN, items });
}

async function fillBookingForm() {
  serveAvailability(FIRST_SLOT, SECOND_SLOT);
  await renderApp(BOOKING_PATH);
  await selectOption('9:00 AM');
  await enterText('What would you like to talk about?', 'Night-time lows');
}

async function openSlots(...items: Slot[]) {
  fakeApi.setResponse('GET /slots', { items });
  await renderApp('/clinician/schedule', buildClinician());
  await selectOption('Slots');
}

describe('booking', () => {
  it("shows times in the phone's time zone", async () => {
    phoneLocale.timeZone = 'America/New_York';
    serveAvailability(FIRST_SLOT);

    await renderApp(BOOKING_PATH, { ...buildPatient(), timezone: phoneLocale.timeZone });

    expect(screen.getByRole('radio', { name: '4:00 AM' })).toBeOnTheScreen();
    expect(screen.getByText('Your time (EST)')).toBeOnTheScreen();
  });

  it('shows the empty state when every slot is booked', async () => {
    serveAvailability({ ...FIRST_SLOT, booked: true });

    await renderApp(BOOKING_PATH);

    expect(screen.getByText('No open times right now')).toBeOnTheScreen();
  });

  it('sends the slot and the reason', async () => {
    fakeApi.setResponse('POST /appointments', buildAppointment());
    await fillBookingForm();

    await pressButton('Book Mon, 9:00 AM');

    expect(fakeApi.listRequests('POST /appointments')).toMatchObject([
      { body: { slotId: FIRST_SLOT.id, reason: 'Night-time lows' } },
    ]);
  });

  it('shows the offline message when submitted offline', async () => {
    await fillBookingForm();
    await setOnline(false);

    await pressButton('Book Mon, 9:00 AM');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
  });

  it('confirms a booking whose first response was lost', async () => {
    await fillBookingForm();
    fakeApi.setError('POST /appointments', 'timeout');
    serveAvailability({ ...FIRST_SLOT, booked: true });
    await pressButton('Book Mon, 9:00 AM');
    fakeApi.setResponse('POST /appointments', buildAppointment());

    await pressButton(/Retry/);

    expect(screen.getByText("You're booked")).toBeOnTheScreen();
  });

  describe('a slot that was just taken', () => {
    beforeEach(async () => {
      await fillBookingForm();
      fakeApi.setError('POST /appointments', 'slot_taken');
      serveAvailability({ ...FIRST_SLOT, booked: true }, SECOND_SLOT);
      await pressButton('Book Mon, 9:00 AM');
    });

    it('shows "Slot just taken"', () => {
      expect(screen.getByRole('alert')).toHaveTextContent('Slot just taken');
    });

    it('removes its time', () => {
      expect(screen.queryByRole('radio', { name: '9:00 AM' })).not.toBeOnTheScreen();
    });

    it('keeps the reason', () => {
      expect(screen.getByDisplayValue('Night-time lows')).toBeOnTheScreen();
    });
  });
});

describe('the slots editor', () => {
  beforeEach(() => fakeApi.setResponse('POST /slots', { items: [FIRST_SLOT] }));

  it('publishes the chosen time span on each week', async () => {
    await openSlots();
    await pressButton('Add slots');
    await pickDate(/^Day/, '2027-01-11T00:00:00Z');
    await pickDate(/^To:/, '2027-01-11T10:00:00Z');
    await selectOption('45 min');
    await selectOption('2 weeks');

    await pressButton('Add 2 slots');

    expect(fakeApi.listRequests('POST /slots')[0]?.body).toEqual({
      slots: [
        { start: '2027-01-11T09:00:00.000Z', end: '2027-01-11T09:45:00.000Z' },
        { start: '2027-01-18T09:00:00.000Z', end: '2027-01-18T09:45:00.000Z' },
      ],
    });
  });

  it('rejects an end time before the start time', async () => {
    await renderApp('/slots/new', buildClinician());

    await pickDate(/^To:/, '2027-01-09T08:00:00Z');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose an end time/);
  });

  it('restores a deleted slot on Undo', async () => {
    fakeApi.setResponse(`DELETE /slots/${FIRST_SLOT.id}`, null);
    await openSlots(FIRST_SLOT);
    await pressButton('Delete 9:00 AM – 9:30 AM');

    await pressButton('Undo');

    expect(fakeApi.listRequests('POST /slots')[0]?.body).toEqual({
      slots: [{ start: FIRST_SLOT.start, end: FIRST_SLOT.end }],
    });
  });

  it('shows the patient of a booked slot in place of Delete', async () => {
    await openSlots(
      buildSlot(FIRST_SLOT.start, { booked: true, appointmentId: 'appointment-1', patientName: 'Sam Kim' }),
    );

    expect(screen.getByText('Booked by Sam Kim')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).not.toBeOnTheScreen();
  });
});
