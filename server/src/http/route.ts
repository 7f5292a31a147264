import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context';
import { authenticateToken, requireAccess, type AccessLevel, type SessionUser } from '../modules/auth/access';
import { parseInput } from './errors';
import { receiveUpload, type UploadOptions } from './upload';

type RequestSchema = z.ZodObject;

/** What the router and the OpenAPI document know about an operation. */
export interface Operation<Input extends RequestSchema = RequestSchema> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/care-links/{id}`. */
  path: string;
  /** Becomes the function name in the app's generated client. */
  operationId: string;
  summary: string;
  /** An object schema with any of the keys `params`, `query`, `body`, `file` and `ipAddress`. */
  request: Input;
  /** Accepts multipart/form-data with one file, which arrives as `file`. */
  upload?: UploadOptions;
}

export interface Route extends Operation {
  access: AccessLevel | 'public';
  /** A JSON schema (`z.void()` responds 204), or the content type of a download. */
  response: z.ZodType | string;
  serve: (context: AppContext, request: Request, response: Response) => Promise<void>;
}

export interface FileDownload {
  fileName: string;
  chunks: AsyncIterable<string>;
}

type Handler<Input extends RequestSchema, Result, User = SessionUser> = (
  context: AppContext,
  input: z.output<Input>,
  user: User,
) => Promise<Result> | Result;

export const emptyRequestSchema = z.object({});

async function authorizeRequest(
  context: AppContext,
  request: Request,
  access: AccessLevel,
): Promise<SessionUser> {
  const accessToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const user = await authenticateToken(context, accessToken);
  requireAccess(user, access);
  return user;
}

async function readInput<Input extends RequestSchema>(
  operation: Operation<Input>,
  request: Request,
  response: Response,
): Promise<z.output<Input>> {
  if (operation.upload) await receiveUpload(operation.upload, request, response);
  const body: unknown = request.body ?? {};
  const { params, query, file, ip } = request;
  return parseInput(operation.request, { params, query, body, file, ipAddress: ip });
}

/** Parsing strips every field that the response schema does not declare. */
function sendResult(response: Response, schema: z.ZodType, result: unknown): void {
  if (schema instanceof z.ZodVoid) response.status(204).end();
  else response.json(schema.parse(result));
}

export function defineRoute<Input extends RequestSchema, Output extends z.ZodType>(
  route: Operation<Input> & {
    access: AccessLevel;
    response: Output;
    handle: Handler<Input, z.input<Output>>;
  },
): Route {
  return {
    ...route,
    async serve(context, request, response) {
      const user = await authorizeRequest(context, request, route.access);
      const input = await readInput(route, request, response);
      sendResult(response, route.response, await route.handle(context, input, user));
    },
  };
}

export function definePublicRoute<Input extends RequestSchema, Output extends z.ZodType>(
  route: Operation<Input> & { response: Output; handle: Handler<Input, z.input<Output>, null> },
): Route {
  return {
    ...route,
    access: 'public',
    async serve(context, request, response) {
      const input = await readInput(route, request, response);
      sendResult(response, route.response, await route.handle(context, input, null));
    },
  };
}

export function defineDownloadRoute<Input extends RequestSchema>(
  route: Operation<Input> & {
    access: AccessLevel;
    contentType: string;
    handle: Handler<Input, FileDownload>;
  },
): Route {
  return {
    ...route,
    response: route.contentType,
    async serve(context, request, response) {
      const user = await authorizeRequest(context, request, route.access);
      const download = await route.handle(context, await readInput(route, request, response), user);
      await pipeline(download.chunks, response.attachment(download.fileName).type(route.contentType));
    },
  };
}
