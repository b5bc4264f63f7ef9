import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { Refusal } from '#core';

/** Any number will do, so long as every server that starts on this database takes the same. */
const MIGRATION_LOCK = 981;

export async function open({ config, log }, migrations) {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  // With no listener, a connection that the database drops would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', ({ code }) => log.warn({ code }, 'A database connection was lost')),
  );

  const client = await pool.connect().catch((error) => {
    throw new Refusal('no_database', `Cannot open DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), migrations);
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
