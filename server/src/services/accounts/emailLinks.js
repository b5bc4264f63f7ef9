import { MINUTE_MS, Refusal } from '#core';
import { addLink, takeLink } from '../../models/signIns.js';
import { findOrCreateUser } from '../../models/users.js';
import { digest, newSecret } from '../secrets.js';
import { forgetAttempts, spendAttempt } from './attempts.js';

const LINK_MINUTES = 15;

export async function issueLink({ db, config }, email) {
  const token = newSecret();
  await addLink(db, {
    tokenHash: digest(token),
    email,
    expiresAt: new Date(Date.now() + LINK_MINUTES * MINUTE_MS),
  });
  return `${config.publicUrl}/sign-in?token=${token}`;
}

/** Does the same for every address, so that the answer does not tell who has an account. */
export async function sendLink(context, email) {
  await spendAttempt(context.db, 'link', email);
  const link = await issueLink(context, email);
  await context.mailer.send({
    to: email,
    link,
    subject: 'Sign in to Fuel Toll Cost Tracker',
    text: `Open this link to sign in:\n\n${link}\n\nIt works once, for ${LINK_MINUTES} minutes.\nIf you did not ask for it, you can ignore this message.\n`,
  });
}

export async function userOfLink(db, token) {
  const link = await takeLink(db, digest(token));
  if (!link)
    throw new Refusal('bad_link', 'This link has expired or was already used. Ask for a new one.', {
      status: 401,
    });
  await forgetAttempts(db, ['link'], link.email);
  return findOrCreateUser(db, link.email);
}
