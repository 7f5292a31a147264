import type { CallAudioService } from '@/lib/device/callAudio';

/** A browser plays through the system's output device. */
export const browserCallAudio: CallAudioService = {
  startRouting: () => Promise.resolve(),
  stopRouting: () => Promise.resolve(),
};
