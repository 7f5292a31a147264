import { convertDecibelsToLevel, LEVEL_INTERVAL_MS } from '@/lib/device/audioCapture';
import type { AudioRecorderService } from '@/lib/device/audioRecorder';
import type { SpeechRecognizerService } from '@/lib/device/speechRecognizer';

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Returns a function that stops the metering. */
function startMetering(stream: MediaStream, onLevel: (level: number) => void): () => Promise<void> {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onLevel(convertDecibelsToLevel(10 * Math.log10(meanSquare)));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return context.close();
  };
}

export const browserAudioRecorder: AudioRecorderService = {
  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      // A computer without a microphone also gets the text box.
      return false;
    }
  },

  async startRecording({ onLevel, onEnd }) {
    const stream = await openMicrophone();
    const stopMetering = startMetering(stream, onLevel);
    const recorder = new MediaRecorder(stream);
    const audio = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    for (const track of stream.getTracks()) track.onended = () => onEnd('interrupted');
    recorder.start();

    return {
      async stop() {
        recorder.stop();
        closeMicrophone(stream);
        await stopMetering();
        return { formPart: await audio, deleteFile: () => undefined };
      },
    };
  },
};

/** The preview has no recognizer, because a browser's sends audio to its vendor. */
export const browserSpeechRecognizer: SpeechRecognizerService = {
  findLocale: () => Promise.resolve(null),
  startRecognition(locale) {
    throw new Error(`The preview has no speech recognizer for locale ${locale}`);
  },
};
