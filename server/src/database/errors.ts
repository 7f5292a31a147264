const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ETIMEDOUT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_SERVER_SHUTDOWN',
];

/** Returns the MySQL or socket error code, such as `ER_DUP_ENTRY`. Drizzle wraps driver errors in `cause`. */
export function getDatabaseErrorCode(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  return 'code' in error && typeof error.code === 'string' ? error.code : getDatabaseErrorCode(error.cause);
}

/** mysql2 sets `fatal` on an error that leaves no usable connection. Some of those have no code. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('fatal' in error && error.fatal === true) return true;
  return CONNECTION_ERROR_CODES.includes(getDatabaseErrorCode(error) ?? '') || isConnectionError(error.cause);
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDatabaseErrorCode(error) === 'ER_DUP_ENTRY';
}
