import { z } from 'zod';
import { HOUR_MS } from '@domain/calendar';
import { MAX_IMPORT_BYTES } from '@domain/imports';
import { limitConcurrency } from '../../http/concurrencyLimit';
import { createPageSchema, pageQuerySchema } from '../../http/pagination';
import type { RateLimit } from '../../http/rateLimiter';
import { defineDownloadRoute, defineRoute, emptyRequestSchema } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { uploadedFileSchema } from '../../http/upload';
import type { ServerModule } from '../serverModule';
import { exportLogbook } from './logbookExport';
import { importOptionsSchema, importResultSchema, importSummarySchema } from './schemas';
import { importFile, listImports, undoImport } from './service';

const IMPORT_RATE_LIMIT: RateLimit = { name: 'imports', maxCount: 120, windowMs: HOUR_MS };

/** A file of the maximum size takes about 100 MB of memory. */
export const MAX_CONCURRENT_IMPORT_COUNT = 4;

const importFileRoute = defineRoute({
  method: 'post',
  path: '/imports',
  operationId: 'importFile',
  summary: 'Preview or import a Dexcom Clarity, FreeStyle LibreView, mySugr or Evenday CSV file',
  access: 'patient',
  upload: { fieldName: 'file', maxBytes: MAX_IMPORT_BYTES },
  request: z.object({ file: uploadedFileSchema, body: importOptionsSchema }),
  response: importResultSchema,
  async handle(context, { file, body }, user) {
    await context.rateLimiter.consume(IMPORT_RATE_LIMIT, user.id);
    return importFile(context, user.id, file, body);
  },
});

export const importsModule: ServerModule = {
  routes: [
    limitConcurrency(MAX_CONCURRENT_IMPORT_COUNT, importFileRoute),
    defineRoute({
      method: 'get',
      path: '/imports',
      operationId: 'listImports',
      summary: 'List past imports, newest first',
      access: 'patient',
      request: z.object({ query: pageQuerySchema }),
      response: createPageSchema(importSummarySchema).meta({ id: 'ImportPage' }),
      handle: (context, { query }, user) => listImports(context, user.id, query),
    }),
    defineRoute({
      method: 'delete',
      path: '/imports/{id}',
      operationId: 'undoImport',
      summary: 'Delete an import and every entry that it added',
      access: 'patient',
      request: z.object({ params: idParamsSchema }),
      response: z.void(),
      handle: (context, { params }, user) => undoImport(context, user.id, params.id),
    }),
    defineDownloadRoute({
      method: 'get',
      path: '/me/export/logbook',
      operationId: 'exportLogbook',
      summary: 'Download every entry as CSV, oldest first',
      access: 'patient',
      request: emptyRequestSchema,
      contentType: 'text/csv',
      handle: (context, _input, user) => exportLogbook(context, user.id),
    }),
  ],
};
