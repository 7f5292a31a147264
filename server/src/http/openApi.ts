import { OpenApiGeneratorV31, type RouteConfig, type ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { ServerModule } from '../modules/serverModule';
import { errorResponseSchema } from './errors';
import type { Route } from './route';

function getRequestPart(route: Route, name: 'params' | 'query' | 'body'): z.ZodType | undefined {
  const schema: unknown = route.request.shape[name];
  return schema instanceof z.ZodType ? schema : undefined;
}

function getObjectPart(route: Route, name: 'params' | 'query' | 'body'): z.ZodObject | undefined {
  const schema = getRequestPart(route, name);
  return schema instanceof z.ZodObject ? schema : undefined;
}

function describeRequestBody(route: Route): ZodRequestBody | undefined {
  const bodySchema = getRequestPart(route, 'body');
  const jsonContent = bodySchema && { 'application/json': { schema: bodySchema } };
  if (!route.upload) return jsonContent && { required: true, content: jsonContent };

  const multipartSchema = z.object({
    ...getObjectPart(route, 'body')?.shape,
    [route.upload.fieldName]: z.string().meta({ format: 'binary' }),
  });
  return {
    required: true,
    content: {
      ...(route.upload.acceptsJson && jsonContent),
      'multipart/form-data': { schema: multipartSchema },
    },
  };
}

function describeSuccessResponse({ response }: Route): RouteConfig['responses'] {
  if (response instanceof z.ZodVoid) return { 204: { description: 'Success' } };
  const content =
    typeof response === 'string'
      ? { [response]: { schema: z.string() } }
      : { 'application/json': { schema: response } };
  return { 200: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
    request: {
      params: getObjectPart(route, 'params'),
      query: getObjectPart(route, 'query'),
      body: describeRequestBody(route),
    },
    responses: {
      ...describeSuccessResponse(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

/** Socket payloads become components through their `.meta({ id })`, so the app's types cover them too. */
function listSocketSchemas({ clientEvents = [], serverEvents = [] }: ServerModule): z.ZodType[] {
  return [
    ...clientEvents.flatMap((event) => [event.payload, event.response]),
    ...serverEvents.map((event) => event.payload),
  ].filter((schema) => schema.meta()?.id !== undefined);
}

export function buildOpenApiDocument(
  modules: ServerModule[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const generator = new OpenApiGeneratorV31(
    [
      {
        type: 'component',
        componentType: 'securitySchemes',
        name: 'bearerAuth',
        component: { type: 'http', scheme: 'bearer' },
      },
      ...modules.flatMap(listSocketSchemas).map((schema) => ({ type: 'schema' as const, schema })),
      ...modules
        .flatMap((module) => module.routes)
        .map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
    ],
    { sortComponents: 'alphabetically' },
  );
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Evenday API', version: '1.0.0' } });
}
