import { z } from 'zod';
import { serverModules } from '../../src/modules';

// A search for known private values would miss a glucose value such as 120, so every field is allowlisted instead.

const LOG_MESSAGES = [
  'Chat model request failed',
  'Connection to REDIS_URL failed',
  'Job failed',
  'Listening',
  'Passkey assertion is invalid',
  'Passkey attestation has a certificate chain',
  'Passkey attestation is invalid',
  'Request',
  'Sending a push failed',
  'Sending a required e-mail failed',
  'Sending the appointment e-mail failed',
  'Sending the unread message e-mail failed',
  'Socket handler failed',
  'Socket session check failed',
  'Transcription failed',
  'Uncaught exception',
  'Unhandled error',
  'Unhandled rejection',
];

const IDENTIFIER_PATTERN = /^[A-Za-z_$][\w$]*$/;
const STACK_FRAME_PATTERN = /^at .*(:\d+:\d+\)?|\((<anonymous>|index \d+)\))$/;
/** An inlined ID, address or text would be a string literal. */
const PARAMETERIZED_QUERY_PATTERN = /^[^'"]*$/;

const loggedErrorSchema = z.strictObject({
  type: z.string().regex(IDENTIFIER_PATTERN),
  code: z.union([z.string().regex(IDENTIFIER_PATTERN), z.int()]).nullish(),
  query: z.string().regex(PARAMETERIZED_QUERY_PATTERN).optional(),
  stackFrames: z.array(z.string().regex(STACK_FRAME_PATTERN)).optional(),
  get cause() {
    return loggedErrorSchema.optional();
  },
});

const operationIds = serverModules.flatMap(({ routes }) => routes).map((route) => route.operationId);
const jobNames = serverModules.flatMap(({ jobs = [] }) => jobs).map((job) => job.name);

const logRecordSchema = z.strictObject({
  level: z.int(),
  time: z.int(),
  pid: z.int(),
  hostname: z.string(),
  msg: z.enum(LOG_MESSAGES),
  port: z.int().optional(),
  operationId: z.enum(operationIds).optional(),
  status: z.int().optional(),
  durationMs: z.int().optional(),
  job: z.enum(jobNames).optional(),
  error: loggedErrorSchema.optional(),
});

/** Returns the lines with a field that could hold a health value, user text, code, address or token. */
export function findUnsafeLogLines(lines: string[]): string[] {
  return lines.filter((line) => !logRecordSchema.safeParse(JSON.parse(line)).success);
}
