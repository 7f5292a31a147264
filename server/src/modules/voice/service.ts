import { HOUR_MS, SECOND_MS } from '@domain/calendar';
import { LANGUAGES, type Language } from '@domain/profile';
import { MAX_RECORDING_DURATION_MS } from '@domain/voice/limits';
import { parseTranscript } from '@domain/voice/parseTranscript';
import type { AppContext } from '../../context';
import { ApiError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import { AudioDecodingError, type AudioRecording } from '../../integrations/aiModel';
import { getUser } from '../profile/repository';
import { inspectAudioFile } from './audioFiles';
import type { VoiceParseRequest, VoiceParseResult } from './schemas';

/** A recorder stops slightly after its timer fires. */
const DURATION_TOLERANCE_MS = 5 * SECOND_MS;
/** Text costs no model call, so this only stops a client that loops. */
const TEXT_RATE_LIMIT: RateLimit = { name: 'voice_text', maxCount: 3600, windowMs: HOUR_MS };

function createRecording(data: Buffer, language: Language): AudioRecording {
  if (data.length === 0) throw new ApiError('invalid_audio', 'audio is empty');
  const fileInfo = inspectAudioFile(data);
  if (!fileInfo) {
    throw new ApiError('invalid_audio', 'audio must be an m4a, wav, webm, ogg, flac or mp3 file');
  }
  if ((fileInfo.durationMs ?? 0) > MAX_RECORDING_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError('audio_too_long', `audio exceeds ${MAX_RECORDING_DURATION_MS} ms`, {
      maxDurationMs: MAX_RECORDING_DURATION_MS,
    });
  }
  return { data, fileExtension: fileInfo.fileExtension, language };
}

async function transcribeRecording(
  { aiModel, config, logger, rateLimiter }: AppContext,
  patientId: string,
  recording: AudioRecording,
): Promise<string> {
  if (!aiModel?.transcribeAudio) throw new ApiError('model_not_configured', 'AI_BASE_URL is not set');
  await rateLimiter.consume(
    { name: 'transcription', maxCount: config.HOURLY_TRANSCRIPTION_LIMIT_PER_USER, windowMs: HOUR_MS },
    patientId,
  );
  try {
    return await aiModel.transcribeAudio(recording);
  } catch (error) {
    logger.error({ error }, 'Transcription failed');
    throw error instanceof AudioDecodingError
      ? new ApiError('invalid_audio', 'The transcription model could not decode audio')
      : new ApiError('model_unavailable', 'The transcription request failed or timed out');
  }
}

async function getTranscript(
  context: AppContext,
  patientId: string,
  { file, body }: VoiceParseRequest,
  language: Language,
): Promise<string> {
  if (file && body.text === undefined) {
    return transcribeRecording(context, patientId, createRecording(file.buffer, language));
  }
  if (file || body.text === undefined) {
    throw new ApiError('invalid_request', 'Exactly one of audio and text is required');
  }
  await context.rateLimiter.consume(TEXT_RATE_LIMIT, patientId);
  return body.text;
}

/** Stores nothing: the app saves the drafts through POST /sync after the user confirms them. */
export async function parseVoiceInput(
  context: AppContext,
  patientId: string,
  request: VoiceParseRequest,
): Promise<VoiceParseResult> {
  const user = await getUser(context.database, patientId);
  if (!user.patientProfile) throw new ApiError('forbidden', 'The operation requires a patient profile');
  const { locale, recordedAt = context.getNow() } = request.body;
  const languageSubtag = locale?.toLowerCase().split(/[-_]/)[0];
  const language = LANGUAGES.find((candidate) => candidate === languageSubtag) ?? user.language;

  const transcript = await getTranscript(context, patientId, request, language);
  const drafts = parseTranscript(transcript, {
    profileUnit: user.patientProfile.unit,
    language,
    nowMs: recordedAt.getTime(),
    timeZone: user.timezone,
  });
  return { transcript, drafts };
}
