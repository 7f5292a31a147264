import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { MAX_AI_CHAT_MESSAGE_LENGTH } from '@domain/aiChat';
import { HOUR_MS } from '@domain/calendar';
import { getResponseType, type ScreeningCategory } from '@domain/screening/categories';
import { containsDoseAdvice } from '@domain/screening/doseAdvice';
import { screenMessage } from '@domain/screening/screenMessage';
import type { AppContext } from '../../context';
import { aiChatAgreements } from '../../database/schema/aiChat';
import { ApiError } from '../../http/errors';
import type { ChatMessage } from '../../integrations/aiModel';
import { getUser } from '../profile/repository';
import { buildSystemPrompt, DOSE_REQUEST_REPLIES, HELP_CARD_MARKERS } from './prompts';
import { appendMessages, hasAgreement, listMessages, type MessageRow, type NewMessage } from './repository';
import type { AiChat, AiChatMessage, AiChatRequest, AiChatResult } from './schemas';

interface Outcome {
  screeningCategory: ScreeningCategory;
  /** Null when a help card replaces the reply. */
  reply: string | null;
}

function mapMessageRow({ id, role, text, screeningCategory, at }: MessageRow): AiChatMessage {
  return { id, role, text, responseType: getResponseType(screeningCategory), at };
}

export async function getAiChat({ database, aiModel }: AppContext, patientId: string): Promise<AiChat> {
  const [hasAgreed, rows] = await Promise.all([
    hasAgreement(database, patientId),
    listMessages(database, patientId),
  ]);
  return { isAvailable: aiModel?.generateReply !== undefined, hasAgreed, messages: rows.map(mapMessageRow) };
}

export async function setAgreement(
  { database, getNow }: AppContext,
  patientId: string,
  hasAgreed: boolean,
): Promise<void> {
  if (hasAgreed) {
    await database
      .insert(aiChatAgreements)
      .values({ patientId, agreedAt: getNow() })
      .onDuplicateKeyUpdate({ set: { patientId } });
  } else {
    await database.delete(aiChatAgreements).where(eq(aiChatAgreements.patientId, patientId));
  }
}

async function callModel(
  { aiModel, config, database, logger, rateLimiter }: AppContext,
  patientId: string,
  conversation: ChatMessage[],
): Promise<string> {
  if (!aiModel?.generateReply) throw new ApiError('model_not_configured', 'AI_BASE_URL is not set');
  if (!(await hasAgreement(database, patientId))) {
    throw new ApiError(
      'ai_agreement_required',
      'Call PUT /ai/chat/agreement with { "hasAgreed": true } first',
    );
  }
  await rateLimiter.consume(
    { name: 'ai_chat', maxCount: config.HOURLY_AI_CHAT_LIMIT_PER_USER, windowMs: HOUR_MS },
    patientId,
  );

  try {
    const reply = await aiModel.generateReply(conversation);
    return reply.slice(0, MAX_AI_CHAT_MESSAGE_LENGTH);
  } catch (error) {
    logger.error({ error }, 'Chat model request failed');
    throw new ApiError('model_unavailable', 'The chat model request failed or timed out');
  }
}

async function resolveOutcome(
  context: AppContext,
  patientId: string,
  history: MessageRow[],
  text: string,
): Promise<Outcome> {
  const screeningCategory = screenMessage(text);
  if (getResponseType(screeningCategory) !== 'reply') return { screeningCategory, reply: null };
  const { language } = await getUser(context.database, patientId);
  if (screeningCategory === 'dose_request') {
    return { screeningCategory, reply: DOSE_REQUEST_REPLIES[language] };
  }

  const unflaggedHistory = history.filter((row) => row.screeningCategory === 'none');
  const reply = await callModel(context, patientId, [
    { role: 'system', text: buildSystemPrompt(language) },
    ...unflaggedHistory.map((row) => ({ role: row.role, text: row.text })),
    { role: 'user', text },
  ]);
  if (reply.includes(HELP_CARD_MARKERS.crisis)) return { screeningCategory: 'crisis', reply: null };
  if (reply.includes(HELP_CARD_MARKERS.urgent_medical)) {
    return { screeningCategory: 'urgent_medical', reply: null };
  }
  return { screeningCategory, reply: containsDoseAdvice(reply) ? DOSE_REQUEST_REPLIES[language] : reply };
}

function buildResult(screeningCategory: ScreeningCategory, history: MessageRow[]): AiChatResult {
  return { responseType: getResponseType(screeningCategory), messages: history.map(mapMessageRow) };
}

/** A failed request stores nothing, so the client can send the same draft again. */
export async function sendAiChatMessage(
  context: AppContext,
  patientId: string,
  { id = randomUUID(), text }: AiChatRequest,
): Promise<AiChatResult> {
  const { database, getNow } = context;
  const history = await listMessages(database, patientId);
  const storedMessage = history.find((row) => row.id === id);
  if (storedMessage?.text === text) return buildResult(storedMessage.screeningCategory, history);

  const { screeningCategory, reply } = await resolveOutcome(context, patientId, history, text);
  // A draft that was edited after a lost response is a new message, although it has the stored ID.
  const messageId = storedMessage ? randomUUID() : id;
  const at = getNow();
  const newMessages: NewMessage[] = [{ id: messageId, role: 'user', text, screeningCategory, at }];
  if (reply !== null) {
    newMessages.push({ id: randomUUID(), role: 'assistant', text: reply, screeningCategory, at });
  }
  await appendMessages(database, patientId, newMessages);
  return buildResult(screeningCategory, await listMessages(database, patientId));
}
