import { Router } from 'express';
import { emailForm, passwordSignInForm } from '#core';
import { checked, jsonBody } from '../middleware/input.js';
import { googleSchema, linkSchema } from '../schemas/auth.js';
import { limitAddress } from '../services/accounts/attempts.js';
import { sendLink, userOfLink } from '../services/accounts/emailLinks.js';
import { createGoogleCheck } from '../services/accounts/google.js';
import { userOfPassword } from '../services/accounts/passwords.js';
import { openSession } from '../services/accounts/sessions.js';

export default function authRouter(context) {
  const { db, mailer } = context;
  const router = Router();

  function post(path, schema, status, answer) {
    router.post(path, jsonBody(), async (request, response) => {
      await limitAddress(db, request.ip);
      const body = await answer(checked(schema, request.body));
      response.status(status).json(body);
    });
  }

  const signIn = (path, schema, identify) =>
    post(path, schema, 200, async (proof) => openSession(db, await identify(proof)));

  post('/auth/email-link', emailForm, 202, async ({ email }) => {
    await sendLink(context, email);
    return { delivery: mailer.delivery };
  });
  signIn('/auth/email-link/verify', linkSchema, ({ token }) => userOfLink(db, token));
  signIn('/auth/password', passwordSignInForm, (typed) => userOfPassword(db, typed));
  signIn('/auth/google', googleSchema, createGoogleCheck(context));
  return router;
}
