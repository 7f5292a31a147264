import type { AiModel } from '../src/integrations/aiModel';
import { isPocketsphinxInstalled, transcribeWithPocketsphinx } from './pocketsphinxTranscriber';

const CANNED_REPLIES = [
  'Thank you for telling me. Diabetes asks something of you every day, and it makes sense to feel it. What has been the hardest part lately?',
  'That sounds tiring. A reading is information, not a grade. What is one small thing that went well today?',
  'You do not have to sort it all out at once. Would a minute of slow breathing help right now?',
  'I am glad you shared that. Is there someone, a friend or a member of your care team, you could tell as well?',
] as const;

/** Used when AI_BASE_URL is not set. Chat replies are canned; a transcript always comes from the audio. */
export function createDevAiModel(): AiModel {
  let replyCount = 0;
  return {
    transcribeAudio: isPocketsphinxInstalled() ? transcribeWithPocketsphinx : undefined,
    generateReply() {
      const reply = CANNED_REPLIES[replyCount % CANNED_REPLIES.length] ?? CANNED_REPLIES[0];
      replyCount += 1;
      return Promise.resolve(reply);
    },
  };
}
