import { z } from 'zod';
import { defineRoute } from '#http/route.js';
import {
  enableSecondFactor,
  generateSecondFactorSecret,
  isSecondFactorMissing,
} from '../second-factors/second-factors.service.js';
import { secondFactorSecretSchema, secondFactorSetupSchema } from './auth.schema.js';
import { deleteOtherSessions } from './sessions.repository.js';

export const secondFactorRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/second-factor',
    operationId: 'getSecondFactorStatus',
    summary: 'Get whether the operator must set up a second factor',
    access: 'operator',
    response: z.object({ isSetupRequired: z.boolean() }),
    handler: ({ context, user }) => ({ isSetupRequired: isSecondFactorMissing(context, user.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/second-factor/secrets',
    operationId: 'generateSecondFactorSecret',
    summary: 'Generate a TOTP secret for an authenticator app',
    access: 'operator',
    isReadOnly: true,
    response: secondFactorSecretSchema,
    handler: ({ context, user }) => generateSecondFactorSecret(context.database, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/second-factor',
    operationId: 'enableSecondFactor',
    summary: 'Turn on two-step sign-in, ending every other session',
    access: 'operator',
    body: secondFactorSetupSchema,
    handler: ({ context, user, body }) => {
      enableSecondFactor(context, user.id, body);
      deleteOtherSessions(context.database, user);
    },
  }),
];
