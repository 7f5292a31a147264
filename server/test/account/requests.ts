import { DELETION_CONFIRMATION } from '@domain/account';
import { sendRequest, type Caller } from '../support/requests';

export async function deleteAccount(user: Caller): Promise<void> {
  const response = await sendRequest(user, 'delete', '/me', { confirmation: DELETION_CONFIRMATION });
  if (response.status !== 204) throw new Error(`DELETE /me returned ${response.status}: ${response.text}`);
}
