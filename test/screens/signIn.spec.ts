import { fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@/domain/calendar';
import { buildClinician, buildPatient, buildUser } from '@/test/factories/users';
import { fakeApi } from '@/test/fakes/api';
import { phoneLocale } from '@/test/fakes/localization';
import { advanceTime, enterText, pressButton, selectOption } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

describe('signing in', () => {
  async function submitEmail(email = 'sam@example.test') {
    await launchApp();
    await enterText('E-mail address', email);
    await pressButton('Send me a code');
  }

  async function pasteCode() {
    fireEvent.changeText(screen.getByTestId('otp_input_0'), '123456');
    await advanceTime();
  }

  beforeEach(() => fakeApi.setResponse('POST /auth/code', ''));

  it('trims and lower-cases the address', async () => {
    await submitEmail(' Sam@Example.test ');

    expect(fakeApi.listRequests('POST /auth/code')).toMatchObject([{ body: { email: 'sam@example.test' } }]);
  });

  it('refuses text that is not an address', async () => {
    await submitEmail('sam');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  it('offers a retry after a timeout', async () => {
    fakeApi.setError('POST /auth/code', 'timeout');

    await submitEmail();

    expect(screen.getByRole('button', { name: /Retry/ })).toHaveTextContent(/took too long/);
  });

  it('submits a pasted code once', async () => {
    fakeApi.setResponse('POST /auth/verify', { accessToken: 'a', refreshToken: 'r', user: buildUser() });
    await submitEmail();

    await pasteCode();

    expect(fakeApi.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '123456' } }]);
  });

  it('explains a wrong code', async () => {
    fakeApi.setError('POST /auth/verify', 'invalid_code');
    await submitEmail();

    await pasteCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('offers a new code only after the countdown', async () => {
    await submitEmail();
    expect(screen.queryByText('Send a new code')).toBeNull();

    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText('Send a new code')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function fillPatientForm(diabetesType: string) {
    const user = buildUser();
    fakeApi.setResponse('POST /me/onboarding', { ...buildPatient(), id: user.id });
    await renderApp('/onboarding/patient', user);
    await enterText('Your name', 'Sam');
    await selectOption(diabetesType);
  }

  it('keeps the 70–180 default when the unit changes', async () => {
    await fillPatientForm('Type 2');

    await selectOption('mmol/L');
    await pressButton('Get started');

    expect(fakeApi.listRequests('POST /me/onboarding')).toMatchObject([
      { body: { unit: 'mmoll', rangeLow: 70, rangeHigh: 180 } },
    ]);
  });

  it('offers 63–140 for gestational diabetes', async () => {
    await fillPatientForm('Gestational');

    await pressButton(/Use 63–140 mg\/dL/);
    await pressButton('Get started');

    expect(fakeApi.listRequests('POST /me/onboarding')).toMatchObject([
      { body: { rangeLow: 63, rangeHigh: 140 } },
    ]);
  });

  it("sends a clinician's specialty and organization", async () => {
    const user = buildUser();
    fakeApi.setResponse('POST /me/onboarding', { ...buildClinician(), id: user.id });
    await renderApp('/onboarding/clinician', user);

    await enterText('Your name', 'Tom');
    await enterText('Organization', 'Hill School');
    await selectOption('School nurse');
    await pressButton('Get started');

    expect(fakeApi.listRequests('POST /me/onboarding')).toMatchObject([
      { body: { specialty: 'school_nurse', organization: 'Hill School' } },
    ]);
  });
});

describe('settings', () => {
  it('stores a target of 13.9 mmol/L as 250 mg/dL', async () => {
    const patient = buildPatient({ unit: 'mmoll' });
    fakeApi.setResponse('PATCH /me', patient);
    await renderApp('/settings/glucose', patient);

    await enterText('Target up to', '13,9');
    await pressButton('Save');

    expect(fakeApi.listRequests('PATCH /me')).toMatchObject([
      { body: { patientProfile: { rangeHigh: 250 } } },
    ]);
  });

  it('keeps a typed care plan when saving fails', async () => {
    await renderApp('/settings/care-plan');
    await enterText('What to do when very low or very high', 'Juice');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/can't reach Evenday/);
    expect(screen.getByDisplayValue('Juice')).toBeOnTheScreen();
  });

  it('keeps the chosen appearance after a restart', async () => {
    await renderApp('/settings');
    await pressButton(/Appearance/);
    await selectOption('Dark');

    await launchApp();

    expect(device.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  it("follows the phone's language", async () => {
    phoneLocale.languageCode = 'es';

    await renderApp();

    expect(screen.getByText('Aún no hay lecturas')).toBeOnTheScreen();
  });

  it("offers to adopt the phone's new time zone", async () => {
    const patient = buildPatient();
    fakeApi.setResponse('PATCH /me', patient);
    phoneLocale.timeZone = 'Europe/Madrid';
    await renderApp('/', patient);

    await pressButton("Use this phone's time zone");

    expect(fakeApi.listRequests('PATCH /me')).toMatchObject([{ body: { timezone: 'Europe/Madrid' } }]);
  });
});
