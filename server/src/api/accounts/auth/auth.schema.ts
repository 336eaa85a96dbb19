import { z } from 'zod';
import { emailSchema, localeSchema, phoneSchema } from '#http/schemas.js';
import { convertToLatinDigits } from '#numbers.js';
import { isMobileNumber } from '#phone-number.js';
import { displayNameSchema, userSchema } from '../users/users.schema.js';

const MAX_PASSWORD_LENGTH = 200;

const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const mobilePhoneSchema = phoneSchema.refine(
  isMobileNumber,
  'must be a mobile number that can receive an SMS',
);
export const codeSchema = z
  .string()
  .overwrite((code) => convertToLatinDigits(code).replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits');
const secondFactorCodeSchema = codeSchema
  .optional()
  .describe('Required of an operator who has a second factor.');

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
  secondFactorCode: secondFactorCodeSchema,
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const phoneCodeRequestSchema = z.object({
  phone: mobilePhoneSchema,
  locale: localeSchema.default('en'),
});

export const phoneSignInSchema = phoneCodeRequestSchema.extend({
  code: codeSchema,
  secondFactorCode: secondFactorCodeSchema,
});
export type PhoneSignIn = z.infer<typeof phoneSignInSchema>;

export const accountPhoneSchema = z.object({ phone: mobilePhoneSchema });

export const phoneVerificationSchema = accountPhoneSchema.extend({ code: codeSchema });
export type PhoneVerification = z.infer<typeof phoneVerificationSchema>;

export const accountEmailSchema = z.object({ email: emailSchema });

export const emailVerificationSchema = accountEmailSchema.extend({ code: codeSchema });
export type EmailVerification = z.infer<typeof emailVerificationSchema>;

export const passwordChangeSchema = z.object({
  password: newPasswordSchema,
  currentPassword: z
    .string()
    .max(MAX_PASSWORD_LENGTH)
    .default('')
    .describe('Required if the account has one.'),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
  secondFactorCode: secondFactorCodeSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const secondFactorSecretSchema = z
  .object({ secret: z.string(), uri: z.string().describe('The otpauth:// URI, for a QR code.') })
  .meta({ id: 'SecondFactorSecret' });

export const secondFactorSetupSchema = z.object({
  secret: z.string().regex(/^[A-Z2-7]{32}$/, 'must be a secret that the API generated'),
  code: codeSchema,
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
