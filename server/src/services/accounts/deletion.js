import { deleteUser, wasDeleted } from '../../models/users.js';
import { digest } from '../secrets.js';
import { forgetAttempts } from './attempts.js';

export async function deleteAccount(db, user) {
  await forgetAttempts(db, ['link', 'password'], user.email);
  await deleteUser(db, user, digest(user.id));
}

export const isDeletedAccount = (db, userId) => wasDeleted(db, digest(userId));
