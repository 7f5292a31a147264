import { z } from 'zod';
import { buildOpenApiDocument } from '../../src/http/openApi';
import { serverModules } from '../../src/modules';

/** The JSON Schema keywords that input generation reads. */
const jsonSchemaSchema = z.object({
  $ref: z.string().optional(),
  type: z.union([z.string(), z.array(z.string())]).optional(),
  enum: z.array(z.unknown()).optional(),
  format: z.string().optional(),
  pattern: z.string().optional(),
  maxLength: z.number().optional(),
  minimum: z.number().optional(),
  maximum: z.number().optional(),
  required: z.array(z.string()).optional(),
  get properties() {
    return z.record(z.string(), jsonSchemaSchema).optional();
  },
  get items() {
    return jsonSchemaSchema.optional();
  },
  get anyOf() {
    return z.array(jsonSchemaSchema).optional();
  },
  get oneOf() {
    return z.array(jsonSchemaSchema).optional();
  },
});
export type JsonSchema = z.output<typeof jsonSchemaSchema>;

const operationSchema = z.object({
  description: z.string().regex(/^Access: \w+\.$/),
  parameters: z
    .array(
      z.object({
        name: z.string(),
        in: z.enum(['path', 'query']),
        required: z.boolean(),
        schema: jsonSchemaSchema,
      }),
    )
    .default([]),
  requestBody: z.object({ content: z.record(z.string(), z.object({ schema: jsonSchemaSchema })) }).optional(),
});

const { paths, components } = z
  .object({
    paths: z.record(z.string(), z.record(z.string(), operationSchema)),
    components: z.object({ schemas: z.record(z.string(), jsonSchemaSchema) }),
  })
  .parse(buildOpenApiDocument(serverModules));

export const documentedOperations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);
export type DocumentedOperation = (typeof documentedOperations)[number];

export const documentedClientEvents = serverModules
  .flatMap((module) => module.clientEvents ?? [])
  .map(({ name, payload }) => ({
    name,
    schema: { $ref: `#/components/schemas/${String(payload.meta()?.id)}` },
  }));

export function resolveReference(schema: JsonSchema): JsonSchema {
  if (!schema.$ref) return schema;
  const component = components.schemas[schema.$ref.replace('#/components/schemas/', '')];
  if (!component) throw new Error(`The OpenAPI document has no ${schema.$ref}`);
  return component;
}
