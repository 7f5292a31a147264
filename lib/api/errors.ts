import { onlineManager } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { errors as errorMessages } from '@/lib/i18n/locales/en/errors';
import type { ErrorCode, ErrorResponse } from './generated';

/** `unreachable` and `timeout` mean that no response arrived. */
type RequestErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'download_failed';

/** Every failed HTTP request or socket event rejects with this. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly details: ErrorResponse['error']['details'] = {},
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'timeout', 'database_unavailable');
}

function hasMessage(code: string): code is keyof typeof errorMessages {
  return code in errorMessages;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof RequestError)) return t('errors.device');
  if (error.code === 'unreachable' && !onlineManager.isOnline()) return t('errors.offline');
  return t(`errors.${hasMessage(error.code) ? error.code : 'internal_error'}`);
}
