import { z } from 'zod';
import { INSULIN_ACTION_CLASSES, MAX_ENTRY_NAME_LENGTH } from '@domain/entries';
import { searchInsulins } from '@domain/insulins';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../serverModule';

const drugSchema = z
  .object({
    name: z.string(),
    brandName: z.string().nullable(),
    rxcui: z.string(),
    actionClass: z.enum(INSULIN_ACTION_CLASSES),
  })
  .meta({ id: 'Drug' });

export const drugsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/drugs',
      operationId: 'searchDrugs',
      summary: 'Search insulins by brand, ingredient or alias',
      access: 'authenticated',
      request: z.object({ query: z.object({ q: z.string().max(MAX_ENTRY_NAME_LENGTH).default('') }) }),
      response: z.object({ items: z.array(drugSchema) }),
      handle: (_context, { query }) => ({ items: searchInsulins(query.q) }),
    }),
  ],
};
