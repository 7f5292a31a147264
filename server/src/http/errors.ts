import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  alias_invalid: 400,
  alias_reserved: 400,
  alias_reveals_identity: 400,
  self_invitation: 400,
  invalid_attestation: 400,
  slot_in_past: 400,
  invalid_audio: 400,

  unauthenticated: 401,
  token_expired: 401,
  session_expired: 401,
  session_revoked: 401,
  account_deleted: 401,
  invalid_code: 401,
  invalid_passkey: 401,

  forbidden: 403,
  onboarding_required: 403,
  access_not_granted: 403,
  care_link_required: 403,
  ai_agreement_required: 403,
  own_post: 403,

  not_found: 404,

  already_onboarded: 409,
  alias_taken: 409,
  post_id_conflict: 409,
  post_removed: 409,
  already_invited: 409,
  invitation_closed: 409,
  passkey_limit_reached: 409,
  slot_taken: 409,
  slot_overlap: 409,
  appointment_overlap: 409,
  appointment_closed: 409,
  cancellation_deadline_passed: 409,
  outside_join_window: 409,
  call_not_joined: 409,
  stale_negotiation: 409,

  payload_too_large: 413,
  audio_too_long: 413,

  date_order_required: 422,
  invalid_encoding: 422,
  malformed_csv: 422,
  unknown_format: 422,

  rate_limited: 429,

  internal_error: 500,

  database_unavailable: 503,
  email_unavailable: 503,
  model_not_configured: 503,
  model_unavailable: 503,
};

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** An expected failure. `message` is for developers; the app maps `code` to translated text. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }

  toJSON(): ErrorResponse {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

/** Parses client input, or throws `invalid_request` with the path and cause of each issue. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path}: ${message}`).join('; ');
  throw new ApiError('invalid_request', summary, { issues });
}
