import fc, { type Arbitrary } from 'fast-check';
import { createInputArbitrary, createTextFieldsArbitrary } from './arbitraries';
import { boundaryTextArbitrary } from './boundaryValues';
import type { DocumentedOperation, JsonSchema } from './openApiDocument';

export interface GeneratedRequest {
  pathAndQuery: string;
  /** A string is sent as application/json. */
  body: string | FormData | undefined;
}

const WELL_FORMED_JSON_WEIGHT = 20;

function getParametersSchema({ parameters }: DocumentedOperation, location: 'path' | 'query'): JsonSchema {
  const matchingParameters = parameters.filter((parameter) => parameter.in === location);
  return {
    properties: Object.fromEntries(matchingParameters.map(({ name, schema }) => [name, schema])),
    required: matchingParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function createJsonArbitrary(schema: JsonSchema, existingIds: string[]): Arbitrary<string> {
  const jsonArbitrary = createInputArbitrary(schema, existingIds).map((value) =>
    JSON.stringify(value ?? null),
  );
  const truncatedJsonArbitrary = jsonArbitrary.map((json) => json.slice(0, -1));
  return fc.oneof({ arbitrary: jsonArbitrary, weight: WELL_FORMED_JSON_WEIGHT }, truncatedJsonArbitrary);
}

function createFormArbitrary(schema: JsonSchema, existingIds: string[]): Arbitrary<FormData> {
  return fc
    .tuple(createTextFieldsArbitrary(schema, existingIds), boundaryTextArbitrary)
    .map(([fields, fileName]) => {
      const form = new FormData();
      for (const [name, text] of fields) {
        if (schema.properties?.[name]?.format === 'binary') form.append(name, new Blob([text]), fileName);
        else form.append(name, text);
      }
      return form;
    });
}

export function createRequestArbitrary(
  operation: DocumentedOperation,
  existingIds: string[],
): Arbitrary<GeneratedRequest> {
  const createParametersArbitrary = (location: 'path' | 'query') =>
    createTextFieldsArbitrary(getParametersSchema(operation, location), existingIds).map(
      (fields) => new URLSearchParams(fields),
    );
  const bodyArbitraries = Object.entries(operation.requestBody?.content ?? {}).map(
    ([contentType, { schema }]) =>
      contentType === 'application/json'
        ? createJsonArbitrary(schema, existingIds)
        : createFormArbitrary(schema, existingIds),
  );
  return fc
    .record({
      params: createParametersArbitrary('path'),
      query: createParametersArbitrary('query'),
      body: bodyArbitraries.length > 0 ? fc.oneof(...bodyArbitraries) : fc.constant(undefined),
    })
    .map(({ params, query, body }) => {
      const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(params.get(name) ?? ''),
      );
      return { pathAndQuery: `${path}?${query.toString()}`, body };
    });
}
