import { z } from 'zod';
import { DELETION_CONFIRMATION } from '@domain/account';
import { idSchema } from '../../http/schemas';

export const deletionRequestSchema = z.object({ confirmation: z.literal(DELETION_CONFIRMATION) });

export const deviceSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: z.date(),
    lastActiveAt: z.date().meta({ description: 'The time of the last token refresh.' }),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'DeviceSession' });
export type DeviceSession = z.output<typeof deviceSessionSchema>;
