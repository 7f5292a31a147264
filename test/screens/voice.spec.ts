import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/domain/calendar';
import { MAX_RECORDING_DURATION_MS } from '@/domain/voice/limits';
import { CONFIRM_DELAY_MS } from '@/lib/voice/useConfirmDelay';
import { fakeApi } from '@/test/fakes/api';
import { listUploadedRecords } from '@/test/fakes/syncServer';
import { advanceTime, pressButton, pressControl, setOnline, triggerEvent } from '@/test/support/interactions';
import { device, launchApp, renderApp } from '@/test/support/renderApp';

const PARSE_ROUTE = 'POST /voice/parse';

function setServerTranscript(transcript: string) {
  fakeApi.setResponse(PARSE_ROUTE, { transcript, drafts: [] });
}

async function startRecording() {
  await pressButton('Speak');
  await pressButton('Agree');
}

beforeEach(async () => {
  fakeApi.setResponse('GET /ai/capabilities', { canTranscribe: true, canChat: true });
  setServerTranscript('sugar 120');
  await renderApp();
});

describe('recording', () => {
  it('takes three taps once the user has agreed', async () => {
    await startRecording();
    await launchApp();

    await pressButton('Speak');
    await pressButton('Stop');
    await advanceTime(CONFIRM_DELAY_MS);
    await pressButton('Confirm 1 entry');

    expect(listUploadedRecords('entries')).toMatchObject([{ type: 'glucose', value: 120, source: 'voice' }]);
  });

  it('counts down the time left', async () => {
    await startRecording();

    await advanceTime(8 * SECOND_MS);

    expect(screen.getByText('Listening · 52 s left')).toBeOnTheScreen();
  });

  it('stops and transcribes at the time limit', async () => {
    await startRecording();

    await advanceTime(MAX_RECORDING_DURATION_MS);

    expect(screen.getByText('“sugar 120”')).toBeOnTheScreen();
  });

  it.each(['Stop', 'Close', 'Type instead'])(
    'closes the microphone and deletes the file after %s',
    async (name) => {
      await startRecording();

      await pressButton(name);

      expect(device.audioRecorder).toMatchObject({ listener: null, hasStoredFile: false });
    },
  );

  it('uploads nothing when the screen is closed', async () => {
    await startRecording();

    await pressButton('Close');

    expect(fakeApi.listRequests(PARSE_ROUTE)).toEqual([]);
  });

  it('keeps what was said before an interruption', async () => {
    await startRecording();

    await triggerEvent(() => device.audioRecorder.listener?.onEnd('interrupted'));
    await pressButton('Use what I said');

    expect(screen.getByText('“sugar 120”')).toBeOnTheScreen();
  });

  it('is interrupted when the app moves to the background', async () => {
    await startRecording();

    await triggerEvent(() => {
      for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) listener('background');
    });

    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
  });

  it('takes a spoken answer to a follow-up question', async () => {
    setServerTranscript('went for a walk');
    await startRecording();
    await pressButton('Stop');

    setServerTranscript('Forty.');
    await pressButton('Use the microphone');
    await pressButton('Stop');
    await advanceTime(CONFIRM_DELAY_MS);
    await pressButton('Confirm 1 entry');

    expect(listUploadedRecords('entries')).toMatchObject([{ activityKind: 'walk', value: 40 }]);
  });
});

describe('failures', () => {
  it.each(['timeout', 'model_unavailable'] as const)('retries the same recording after %s', async (code) => {
    fakeApi.setError(PARSE_ROUTE, code);
    await startRecording();
    await pressButton('Stop');

    setServerTranscript('sugar 120');
    await pressButton('Retry');

    expect(screen.getByText('“sugar 120”')).toBeOnTheScreen();
  });

  it('reports an empty transcript', async () => {
    setServerTranscript('');
    await startRecording();

    await pressButton('Stop');

    expect(screen.getByText("We didn't hear anything")).toBeOnTheScreen();
  });

  it('opens the manual form with a transcript that holds no entry', async () => {
    setServerTranscript('feeling shaky');
    await startRecording();

    await pressButton('Stop');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('feeling shaky');
  });

  it('reports a microphone that fails to open', async () => {
    device.audioRecorder.startRecording.mockRejectedValue(new Error('Failed to prepare recorder'));

    await startRecording();

    expect(screen.getByText("We couldn't use the microphone")).toBeOnTheScreen();
  });
});

describe('fallbacks', () => {
  describe.each([
    ['the phone is offline', () => setOnline(false)],
    ['the server has no model', () => fakeApi.setResponse('GET /ai/capabilities', { canTranscribe: false })],
    ['the server is unreachable', () => fakeApi.setError('GET /ai/capabilities', 'unreachable')],
  ])('when %s', (_condition, arrange) => {
    it("uses the phone's recognizer", async () => {
      await arrange();
      device.speechRecognizer.setTranscript('sugar 95');

      await pressButton('Speak');
      await pressButton('Stop');

      expect(screen.getByText('“sugar 95”')).toBeOnTheScreen();
    });

    it('opens the text box without a recognizer', async () => {
      await arrange();

      await pressButton('Speak');

      expect(screen.getByLabelText('What would you like to log?')).toBeOnTheScreen();
    });
  });

  it("uses the phone's recognizer when the user declines the upload", async () => {
    device.speechRecognizer.setTranscript('sugar 95');

    await pressButton('Speak');
    await pressButton("Don't send");
    await pressButton('Stop');

    expect(screen.getByText('“sugar 95”')).toBeOnTheScreen();
  });

  it('does not record after the agreement is withdrawn in Settings', async () => {
    await startRecording();
    await launchApp('/settings');

    await pressControl('switch', /Send voice recordings/);
    await launchApp('/voice');

    expect(screen.getByText(/You chose not to send recordings/)).toBeOnTheScreen();
  });

  it('offers Settings when the microphone is denied', async () => {
    device.audioRecorder.requestPermission.mockResolvedValue(false);

    await pressButton('Speak');

    expect(screen.getByRole('button', { name: /Open Settings/ })).toBeOnTheScreen();
  });
});
