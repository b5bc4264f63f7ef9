import { sql } from 'drizzle-orm';
import { usageCounts } from './tables.js';

export const addUsage = (db, day, counts) =>
  db
    .insert(usageCounts)
    .values(
      Object.keys(counts)
        .sort()
        .map((event) => ({ day, event, count: counts[event] })),
    )
    .onConflictDoUpdate({
      target: [usageCounts.day, usageCounts.event],
      set: { count: sql`${usageCounts.count} + excluded.count` },
    });
