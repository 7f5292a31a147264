import { MAX_RECORDING_BYTES } from '@domain/voice/limits';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import type { ServerModule } from '../serverModule';
import { aiCapabilitiesSchema, voiceParseRequestSchema, voiceParseResultSchema } from './schemas';
import { parseVoiceInput } from './service';

export const voiceModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/voice/parse',
      operationId: 'parseVoice',
      summary: 'Turn a recording or a sentence into entry drafts, without saving anything',
      access: 'patient',
      upload: { fieldName: 'audio', maxBytes: MAX_RECORDING_BYTES, acceptsJson: true },
      request: voiceParseRequestSchema,
      response: voiceParseResultSchema,
      handle: (context, request, user) => parseVoiceInput(context, user.id, request),
    }),
    defineRoute({
      method: 'get',
      path: '/ai/capabilities',
      operationId: 'getAiCapabilities',
      summary: 'Report whether this server has a model for transcription and for chat',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: aiCapabilitiesSchema,
      handle: ({ aiModel }) => ({
        canTranscribe: aiModel?.transcribeAudio !== undefined,
        canChat: aiModel?.generateReply !== undefined,
      }),
    }),
  ],
};
