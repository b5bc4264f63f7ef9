import { and, asc, desc, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { keyOf, settingsOf } from '#core';
import { records, syncMarks } from './tables.js';

const of = (userId, ...conditions) => and(eq(records.userId, userId), ...conditions);

const read = ({ body, ...row }) => ({ ...row, record: JSON.parse(body) });

const findRows = async (db, condition) =>
  (await db.select().from(records).where(condition).orderBy(asc(records.seq))).map(read);

export const findByKeys = (db, userId, keys) =>
  findRows(db, of(userId, inArray(records.key, keys)));

export const findBetween = (db, userId, after, upTo) =>
  findRows(db, of(userId, gt(records.seq, after), lte(records.seq, upTo)));

export const findOfType = async (db, userId, type) =>
  (await findRows(db, of(userId, eq(records.type, type)))).map(({ record }) => record);

export const findSettings = async (db, userId) =>
  settingsOf(await findOfType(db, userId, 'setting'));

export const findSizesAfter = (db, userId, after, limit) =>
  db
    .select({ seq: records.seq, bytes: sql`octet_length(${records.body})`.mapWith(Number) })
    .from(records)
    .where(of(userId, gt(records.seq, after)))
    .orderBy(asc(records.seq))
    .limit(limit);

const insertRows = (db, userId, rows) =>
  db.insert(records).values(
    rows.map((row) => ({
      userId,
      key: keyOf(row),
      type: row.type,
      body: JSON.stringify(row.record),
      revisions: row.revisions,
      seq: row.seq,
    })),
  );

export async function putRows(db, userId, rows) {
  if (rows.length === 0) return;
  await insertRows(db, userId, rows).onConflictDoUpdate({
    target: [records.userId, records.key],
    set: {
      body: sql`excluded.body`,
      revisions: sql`excluded.revisions`,
      seq: sql`excluded.seq`,
      storedAt: sql`now()`,
    },
  });
}

export async function addMissingRows(db, userId, rows) {
  if (rows.length > 0) await insertRows(db, userId, rows).onConflictDoNothing();
}

/** Joins these rows, and all that were joined to any of them, in one bond at `seq`. */
export function bondRows(db, userId, keys, { bond, seq }) {
  const earlier = db
    .select({ bond: records.bond })
    .from(records)
    .where(of(userId, inArray(records.key, keys)));
  const fellows = db
    .select({ key: records.key })
    .from(records)
    .where(of(userId, inArray(records.bond, earlier)));
  const all = sql`${records.key} = any(array(${fellows}) || ${sql.param(keys, records.revisions)}::text[])`;
  return db.update(records).set({ bond, seq }).where(of(userId, all));
}

export const addMark = (db, userId, seq) => db.insert(syncMarks).values({ userId, seq });

export const findLatestMark = async (db, userId) =>
  (
    await db
      .select()
      .from(syncMarks)
      .where(eq(syncMarks.userId, userId))
      .orderBy(desc(syncMarks.seq))
      .limit(1)
  )[0];

export const hasMark = async (db, userId, nonce) =>
  (await db.$count(syncMarks, and(eq(syncMarks.userId, userId), eq(syncMarks.nonce, nonce)))) > 0;

export const dropLostBefore = (db, moment) =>
  db.delete(records).where(and(eq(records.type, 'lost'), lt(records.storedAt, moment)));
