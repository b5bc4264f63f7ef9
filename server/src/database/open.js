import { join } from 'node:path';

const MIGRATIONS = { migrationsFolder: join(import.meta.dirname, '../../migrations') };

/** Resolves to `{ db, close }`, migrated. Only the driver in use is loaded. */
export async function openDatabase(context) {
  const { open } = await (context.config.databaseUrl
    ? import('./postgres.js')
    : import('./embedded.js'));
  return open(context, MIGRATIONS);
}
