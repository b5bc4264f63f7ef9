import { and, asc, count, desc, eq, like, or, sql } from 'drizzle-orm';
import { profileSamples as samples } from './tables.js';

const kmPerLAt = (percentile) =>
  sql`round((${percentile} within group (order by ${samples.kmPerL}))::numeric, 1)`.mapWith(Number);

/** The spread leaves out the outer tenths, so that one odd sample among many doesn't set it. */
const PROFILE = {
  id: sql`${samples.type} || '-' || ${samples.modelKey}`,
  makeModel: sql`mode() within group (order by ${samples.makeModel} collate "C")`,
  type: samples.type,
  kmPerL: kmPerLAt(sql`percentile_cont(0.5)`),
  low: kmPerLAt(sql`percentile_disc(0.1)`),
  high: kmPerLAt(sql`percentile_disc(0.9)`),
  samples: count(),
};

/** Profiles, most sampled first. Keys and `keyParts` hold only letters and digits. */
export const findProfiles = (db, { type, key, keyParts = [] }, limit) =>
  db
    .select(PROFILE)
    .from(samples)
    .where(
      and(
        type && eq(samples.type, type),
        key && eq(samples.modelKey, key),
        ...keyParts.map((part) => like(samples.modelKey, `%${part}%`)),
      ),
    )
    .groupBy(samples.modelKey, samples.type)
    .orderBy(desc(count()), asc(samples.modelKey), asc(samples.type))
    .limit(limit);

export const findSamplesOf = (db, userId) =>
  db
    .select({
      vehicleId: samples.vehicleId,
      makeModel: samples.makeModel,
      type: samples.type,
      kmPerL: samples.kmPerL,
    })
    .from(samples)
    .where(eq(samples.userId, userId));

const dropSamples = (db, userId, condition) =>
  db.delete(samples).where(and(eq(samples.userId, userId), condition));

/** With no `vehicleId`, all of the user's. */
export const dropSamplesOf = (db, userId, vehicleId) =>
  dropSamples(db, userId, vehicleId && eq(samples.vehicleId, vehicleId));

/** Takes the place of the user's earlier sample of this vehicle, and of this model. */
export async function putSample(tx, sample) {
  const ofModel = and(eq(samples.modelKey, sample.modelKey), eq(samples.type, sample.type));
  await dropSamples(tx, sample.userId, or(eq(samples.vehicleId, sample.vehicleId), ofModel));
  await tx.insert(samples).values(sample);
}
