import { z } from 'zod';
import { defineRoute } from '../../http/route';
import { idSchema } from '../../http/schemas';
import type { ServerModule } from '../serverModule';
import { patientReportSchema, reportQuerySchema } from './schemas';
import { getPatientReport } from './service';

export const reportModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/patients/{patientId}/report',
      operationId: 'getPatientReport',
      summary: "Get a patient's report, as that patient or as a clinician with their consent",
      access: 'onboarded',
      request: z.object({ params: z.object({ patientId: idSchema }), query: reportQuerySchema }),
      response: patientReportSchema,
      handle: (context, { params, query }, user) => getPatientReport(context, user, params.patientId, query),
    }),
  ],
};
