import { z } from 'zod';
import { localeSchema, phoneSchema } from '#http/schemas.js';
import { convertToLatinDigits } from '#numbers.js';
import { isMobileNumber } from '#phone-number.js';
import { displayNameSchema, userSchema } from '../users/users.schema.js';

const MAX_PASSWORD_LENGTH = 200;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'must be an email address');
const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
const mobilePhoneSchema = phoneSchema.refine(
  isMobileNumber,
  'must be a mobile number that can receive an SMS',
);
const codeSchema = z
  .string()
  .trim()
  .overwrite(convertToLatinDigits)
  .regex(/^\d{6}$/, 'must be 6 digits');

export const registrationSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    locale: localeSchema.default('en'),
  })
  .meta({ id: 'Registration' });
export type Registration = z.infer<typeof registrationSchema>;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().max(MAX_PASSWORD_LENGTH),
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const phoneCodeRequestSchema = z.object({
  phone: mobilePhoneSchema,
  locale: localeSchema.default('en'),
});
export type PhoneCodeRequest = z.infer<typeof phoneCodeRequestSchema>;

export const phoneSignInSchema = phoneCodeRequestSchema.extend({ code: codeSchema });
export type PhoneSignIn = z.infer<typeof phoneSignInSchema>;

export const accountPhoneSchema = z.object({ phone: mobilePhoneSchema });

export const phoneVerificationSchema = accountPhoneSchema.extend({ code: codeSchema });
export type PhoneVerification = z.infer<typeof phoneVerificationSchema>;

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
