import { z } from 'zod';
import { MAX_DEVICE_NAME_LENGTH } from '../../database/schema/auth';
import { createOptionalTextSchema, emailSchema, languageSchema } from '../../http/schemas';
import { userSchema } from '../profile/schemas';

export const deviceNameSchema = createOptionalTextSchema(MAX_DEVICE_NAME_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('en') });

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1).max(20),
  deviceName: deviceNameSchema,
});
export type VerifyCodeRequest = z.output<typeof verifyCodeRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(1000) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.output<typeof tokenPairSchema>;

export const signInResultSchema = z
  .object({ ...tokenPairSchema.shape, user: userSchema })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.output<typeof signInResultSchema>;
