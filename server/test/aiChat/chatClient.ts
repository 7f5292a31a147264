import type { AppDependencies } from '../../src/context';
import { aiChatSchema, type AiChat } from '../../src/modules/aiChat/schemas';
import { createPatient } from '../factories/users';
import { createFakeAiModel, type FakeAiModel } from '../fakes/aiModel';
import { parseResponse } from '../support/parseResponse';
import { sendRequest, type Caller, type TestResponse } from '../support/requests';
import { startTestServer } from '../support/testServer';

export function setAgreement(patient: Caller, hasAgreed: boolean): Promise<TestResponse> {
  return sendRequest(patient, 'put', '/ai/chat/agreement', { hasAgreed });
}

/** Starts a server with its own fake model, and creates a patient who has agreed. */
export async function createChat(
  overrides: Partial<AppDependencies> = {},
): Promise<{ patient: Caller; aiModel: FakeAiModel }> {
  const aiModel = createFakeAiModel();
  const { serverUrl } = await startTestServer({ aiModel, ...overrides });
  const patient = { ...(await createPatient()), serverUrl };
  await setAgreement(patient, true);
  return { patient, aiModel };
}

export function sendMessage(patient: Caller, text: string, id?: string): Promise<TestResponse> {
  return sendRequest(patient, 'post', '/ai/chat', { id, text });
}

export async function getChat(patient: Caller): Promise<AiChat> {
  return parseResponse(aiChatSchema, await sendRequest(patient, 'get', '/ai/chat'));
}
