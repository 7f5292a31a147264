import { z } from 'zod';
import { MINUTE_MS } from '@domain/calendar';
import { createPageSchema } from '../../http/pagination';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import { getConsentedProfile } from '../careLinks/clinicianAccess';
import { requireActiveCareLink } from '../careLinks/repository';
import type { ServerModule } from '../serverModule';
import { refreshGlucoseSummaries } from './glucoseSummaries';
import { getLogbookPage } from './logbook';
import { listPatients } from './patientList';
import {
  logbookDaySchema,
  logbookQuerySchema,
  patientListItemSchema,
  patientParamsSchema,
  sharedPatientSchema,
} from './schemas';

export const patientsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/patients',
      operationId: 'listPatients',
      summary: "List the clinician's patients in review order",
      access: 'clinician',
      request: emptyRequestSchema,
      response: z.object({ items: z.array(patientListItemSchema) }),
      handle: async (context, _input, user) => ({ items: await listPatients(context, user.id) }),
    }),
    defineRoute({
      method: 'get',
      path: '/patients/{patientId}',
      operationId: 'getPatient',
      summary: "Get a consenting patient's care plan, unit, target range and time zone",
      access: 'clinician',
      request: z.object({ params: patientParamsSchema }),
      response: sharedPatientSchema,
      async handle({ database }, { params }, user) {
        const parties = { ...params, clinicianId: user.id };
        const profile = await getConsentedProfile(database, parties);
        const careLink = await requireActiveCareLink(database, parties);
        return { ...profile, careLinkId: careLink.id };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/patients/{patientId}/logbook',
      operationId: 'getPatientLogbook',
      summary: "List a consenting patient's entries in whole local days, newest first",
      access: 'clinician',
      request: z.object({ params: patientParamsSchema, query: logbookQuerySchema }),
      response: createPageSchema(logbookDaySchema),
      handle: (context, { params, query }, user) =>
        getLogbookPage(context, { ...params, clinicianId: user.id }, query),
    }),
  ],
  // Refreshing in advance leaves a list request only the patients whose data changed in the last interval.
  jobs: [{ name: 'refreshGlucoseSummaries', intervalMs: MINUTE_MS, run: refreshGlucoseSummaries }],
};
