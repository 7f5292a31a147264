import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLanguage } from '@/lib/i18n/useLanguage';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { runSpeechAttempt, type SpeechAttempt, type SpeechState } from './speechAttempt';
import { selectSpeechEngine, type UploadAgreement } from './speechEngines';

interface SpeechInput {
  state: SpeechState;
  start: () => void;
  cancel: (nextStatus: 'idle' | 'typing') => void;
}

/** Starts listening on mount. Starting again, cancelling and unmounting each abort the current attempt. */
export function useSpeechInput(
  agreement: UploadAgreement,
  onTranscript: SpeechAttempt['onTranscript'],
): SpeechInput {
  const device = useDeviceServices();
  const language = useLanguage();
  const [state, setState] = useState<SpeechState>({ status: 'starting' });
  const controllerRef = useRef<AbortController>(null);

  function startAttempt(): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const requestAgreement = async (): Promise<boolean> => !signal.aborted && agreement.request();
    void runSpeechAttempt({
      signal,
      selectEngine: () => selectSpeechEngine(device, language, { ...agreement, request: requestAgreement }),
      onState(nextState) {
        if (!signal.aborted) setState(nextState);
      },
      onTranscript,
    });
  }

  const startFirstAttempt = useEffectEvent(startAttempt);
  useEffect(() => {
    startFirstAttempt();
    return () => controllerRef.current?.abort();
  }, []);

  return {
    state,
    start() {
      setState({ status: 'starting' });
      startAttempt();
    },
    cancel(nextStatus) {
      controllerRef.current?.abort();
      setState({ status: nextStatus });
    },
  };
}
