import type { AiModel, AudioRecording, ChatMessage } from '../../src/integrations/aiModel';

export const CANNED_TRANSCRIPT = 'ate 45 grams of carbs and took 6 units of insulin';
export const CANNED_REPLY = 'That sounds like a lot to carry. What would help most right now?';

export interface FakeAiModel extends Required<AiModel> {
  /** The argument of each `transcribeAudio` call, oldest first. */
  receivedRecordings: AudioRecording[];
  /** The argument of each `generateReply` call, oldest first. */
  receivedConversations: ChatMessage[][];
}

export function createFakeAiModel(): FakeAiModel {
  const receivedRecordings: AudioRecording[] = [];
  const receivedConversations: ChatMessage[][] = [];
  return {
    receivedRecordings,
    receivedConversations,
    transcribeAudio(recording) {
      receivedRecordings.push(recording);
      return Promise.resolve(CANNED_TRANSCRIPT);
    },
    generateReply(messages) {
      receivedConversations.push(messages);
      return Promise.resolve(CANNED_REPLY);
    },
  };
}
