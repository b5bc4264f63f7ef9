import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { attempts } from './tables.js';

/** Counts one more attempt, and resolves to `{ count, resetsAt }`. */
export async function countAttempt(db, keyHash, resetsAt) {
  await db
    .delete(attempts)
    .where(and(eq(attempts.keyHash, keyHash), lte(attempts.resetsAt, new Date())));
  const [counted] = await db
    .insert(attempts)
    .values({ keyHash, count: 1, resetsAt })
    .onConflictDoUpdate({ target: attempts.keyHash, set: { count: sql`${attempts.count} + 1` } })
    .returning();
  return counted;
}

export const dropAttempts = (db, keyHashes) =>
  db.delete(attempts).where(inArray(attempts.keyHash, keyHashes));

export const dropSpentAttempts = (db, now) =>
  db.delete(attempts).where(lte(attempts.resetsAt, now));
