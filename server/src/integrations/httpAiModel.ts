import OpenAI, { APIError, toFile } from 'openai';
import { z } from 'zod';
import { SECOND_MS } from '@domain/calendar';
import type { Config } from '../config';
import { AudioDecodingError, type AiModel } from './aiModel';

type AiConfig = Pick<Config, 'AI_BASE_URL' | 'AI_API_KEY' | 'AI_CHAT_MODEL' | 'AI_TRANSCRIPTION_MODEL'>;

const MODEL_TIMEOUT_MS = 30 * SECOND_MS;
const UNDECODABLE_AUDIO_STATUSES: readonly unknown[] = [400, 415, 422];

// The client's types describe the protocol, but it does not validate what a server returns.
const transcriptionSchema = z.object({ text: z.string().trim() });
const replySchema = z.string().trim().min(1);

/**
 * Replaces the client's headers, to which it adds OPENAI_* environment values that no option disables.
 * Redirects are refused, so that audio and chat text reach AI_BASE_URL only.
 */
function createRestrictedFetch(apiKey: string | undefined): typeof fetch {
  return (url, options) => {
    const headers = new Headers({ Accept: 'application/json' });
    const contentType = new Headers(options?.headers).get('Content-Type');
    if (contentType) headers.set('Content-Type', contentType);
    if (apiKey) headers.set('Authorization', `Bearer ${apiKey}`);
    return fetch(url, { ...options, headers, redirect: 'error' });
  };
}

/** Returns a client for the OpenAI-compatible server at AI_BASE_URL, or null when that is not set. */
export function createHttpAiModel(config: AiConfig, timeoutMs = MODEL_TIMEOUT_MS): Required<AiModel> | null {
  if (!config.AI_BASE_URL) return null;
  const client = new OpenAI({
    baseURL: config.AI_BASE_URL,
    // The constructor requires a key. The restricted fetch sends AI_API_KEY instead, or no key.
    apiKey: 'unused',
    fetch: createRestrictedFetch(config.AI_API_KEY),
    maxRetries: 0,
    // OPENAI_LOG=debug would print request bodies.
    logLevel: 'off',
  });
  // The client's `timeout` option ends at the response headers; a signal also covers a stalled body.
  const createRequestOptions = (): OpenAI.RequestOptions => ({ signal: AbortSignal.timeout(timeoutMs) });

  return {
    async transcribeAudio({ data, fileExtension, language }) {
      const file = await toFile(data, `recording.${fileExtension}`);
      try {
        const transcription = await client.audio.transcriptions.create(
          { file, language, model: config.AI_TRANSCRIPTION_MODEL, response_format: 'json' },
          createRequestOptions(),
        );
        return transcriptionSchema.parse(transcription).text;
      } catch (error) {
        if (error instanceof APIError && UNDECODABLE_AUDIO_STATUSES.includes(error.status)) {
          throw new AudioDecodingError('The transcription server rejected the file', { cause: error });
        }
        throw error;
      }
    },

    async generateReply(messages) {
      const completion = await client.chat.completions.create(
        {
          model: config.AI_CHAT_MODEL,
          messages: messages.map(({ role, text }) => ({ role, content: text })),
        },
        createRequestOptions(),
      );
      return replySchema.parse(completion.choices[0]?.message.content);
    },
  };
}
