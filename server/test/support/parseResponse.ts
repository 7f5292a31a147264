import { z } from 'zod';
import type { TestResponse } from './requests';

const isoDateSchema = z.iso.datetime().transform((text) => new Date(text));

/** Parses a body with its response schema, whose `z.date()` fields arrive as ISO 8601 strings. */
export function parseResponse<Schema extends z.ZodType>(
  schema: Schema,
  response: TestResponse,
): z.output<Schema> {
  if (response.status !== 200) {
    throw new Error(`Expected status 200, got ${response.status}: ${response.text}`);
  }
  return schema.parse(
    JSON.parse(response.text, (_key, value: unknown) => isoDateSchema.safeParse(value).data ?? value),
  );
}
