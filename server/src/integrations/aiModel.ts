import type { Language } from '@domain/profile';

export interface AudioRecording {
  data: Buffer;
  /** Container format, such as `m4a`. */
  fileExtension: string;
  language: Language;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

/** A method is absent when the model does not offer that capability. */
export interface AiModel {
  transcribeAudio?: (recording: AudioRecording) => Promise<string>;
  generateReply?: (messages: ChatMessage[]) => Promise<string>;
}

/** Thrown by `transcribeAudio` when the fault is in the recording and not in the model. */
export class AudioDecodingError extends Error {}
