import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { MAX_AI_CHAT_MESSAGE_LENGTH } from '@domain/aiChat';
import { HOUR_MS } from '@domain/calendar';
import { getResponseType } from '@domain/screening/categories';
import { containsDoseAdvice } from '@domain/screening/doseAdvice';
import { screenMessage } from '@domain/screening/screenMessage';
import type { AppContext } from '../../context';
import { aiChatAgreements } from '../../database/schema/aiChat';
import { ApiError } from '../../http/errors';
import type { ChatMessage } from '../../integrations/aiModel';
import { getUser } from '../profile/repository';
import { buildSystemPrompt, DOSE_REQUEST_REPLIES } from './prompts';
import { appendMessages, hasAgreement, listMessages, type MessageRow, type NewMessage } from './repository';
import type { AiChat, AiChatMessage, AiChatRequest, AiChatResult } from './schemas';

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
  if (!(await hasAgreement(database, patientId)))
    throw new ApiError(
      'ai_agreement_required',
      'Call PUT /ai/chat/agreement with { "hasAgreed": true } first',
    );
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

async function composeReply(
  context: AppContext,
  patientId: string,
  history: MessageRow[],
  message: NewMessage,
): Promise<string> {
  const { language } = await getUser(context.database, patientId);
  if (message.screeningCategory === 'dose_request') return DOSE_REQUEST_REPLIES[language];

  const unflaggedMessages = [...history, message].filter(
    ({ screeningCategory }) => screeningCategory === 'none',
  );
  const reply = await callModel(context, patientId, [
    { role: 'system', text: buildSystemPrompt(language) },
    ...unflaggedMessages.map(({ role, text }) => ({ role, text })),
  ]);
  return containsDoseAdvice(reply) ? DOSE_REQUEST_REPLIES[language] : reply;
}

/** A failed request stores nothing, so the client can send the same draft again. */
export async function sendAiChatMessage(
  context: AppContext,
  patientId: string,
  { id = randomUUID(), text }: AiChatRequest,
): Promise<AiChatResult> {
  const { database, getNow } = context;
  const screeningCategory = screenMessage(text);
  const responseType = getResponseType(screeningCategory);
  const history = await listMessages(database, patientId);
  if (history.some((row) => row.id === id)) return { responseType, messages: history.map(mapMessageRow) };

  const message: NewMessage = { id, role: 'user', text, screeningCategory, at: getNow() };
  const newMessages = [message];
  if (responseType === 'reply') {
    const reply = await composeReply(context, patientId, history, message);
    newMessages.push({ id: randomUUID(), role: 'assistant', text: reply, screeningCategory, at: getNow() });
  }
  await appendMessages(database, patientId, newMessages);
  return { responseType, messages: (await listMessages(database, patientId)).map(mapMessageRow) };
}
