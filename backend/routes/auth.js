import { z } from 'zod';
import { LANGUAGES, MOST_SHUT_OUTS, emailRule, idRule, userIdRule } from '#core';
import { bearerOf } from '../plugins/bearer.js';
import { signInAnonymously, signOut } from '../services/accounts.js';
import { sendEmailCode } from '../services/emailCodes.js';
import { signInByEmail } from '../services/emailSignIn.js';
import { repeatCarried, repeatFiled } from '../services/shutOutRepeats.js';
import { signOutOthers } from '../services/shutOuts.js';
import {
  account,
  BEARER_OPTIONAL,
  deviceSecret,
  instant,
  nothing,
  omittable,
  OPEN,
  shutOut,
  typedCode,
} from './schemas.js';

const secret = omittable(deviceSecret);

export function authRoutes(app, context) {
  app.addHook('onReady', () => repeatFiled(context));

  app.post('/auth/anonymous', {
    schema: {
      summary: "Registers a phone's id, or signs it in again with its secret",
      security: OPEN,
      body: z.object({ user_id: omittable(userIdRule), secret }),
      response: { 200: z.object({ token: z.string(), user_id: userIdRule }) },
    },
    handler: ({ ip, body }) => signInAnonymously(context, ip, body),
  });

  app.post('/auth/email/start', {
    schema: {
      summary:
        "Mails a sign-in code. One that is asked for with a phone's secret works only with it",
      security: OPEN,
      body: z.object({
        email: emailRule,
        language: z.enum(LANGUAGES).default('en').catch('en'),
        secret,
        long_code: omittable(z.boolean()),
      }),
      response: { 204: nothing },
    },
    async handler({ ip, body }, reply) {
      await sendEmailCode(context, ip, body);
      reply.code(204);
    },
  });

  app.post('/auth/email/verify', {
    schema: {
      summary: 'Signs in with a mailed code, or links the email to an anonymous bearer',
      security: BEARER_OPTIONAL,
      body: z.object({
        email: emailRule,
        code: typedCode,
        secret,
        keep_seat: omittable(z.boolean()),
      }),
      response: {
        200: account.extend({
          token: z.string(),
          outcome: z.enum(['linked', 'created', 'signed_in', 'seat_moved']),
          previous_household_id: idRule.nullable(),
        }),
      },
    },
    handler: (request) => signInByEmail(context, bearerOf(request), request.body),
  });

  app.post('/auth/sign-out', {
    schema: { summary: "Ends this phone's token", response: { 204: nothing } },
    async handler({ caller }, reply) {
      await signOut(context, caller);
      reply.code(204);
    },
  });

  app.post('/auth/sign-out-others', {
    schema: {
      summary: "Ends the tokens of the account's other phones, and an owner's unused invite",
      body: z.object({ before: omittable(instant) }),
      response: { 200: z.object({ ended_at: instant, shut_outs: z.array(shutOut) }) },
    },
    handler: ({ caller, body }) => signOutOthers(context, caller, body),
  });

  app.post('/auth/shut-outs', {
    schema: {
      summary: 'Repeats those of the shut-outs that a restore has undone',
      body: z.object({ shut_outs: z.array(shutOut).max(MOST_SHUT_OUTS) }),
      response: { 204: nothing },
    },
    async handler({ body }, reply) {
      await repeatCarried(context, body.shut_outs);
      reply.code(204);
    },
  });
}
