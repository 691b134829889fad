import { MongoDBStorage, Umzug } from 'umzug';
import * as scorebook from './001-scorebook.js';
import * as coaching from './002-coaching.js';
import * as history from './003-history.js';
import { withLease } from './lease.js';

// Add to the end, and never change one that has been released.
const MIGRATIONS = [scorebook, coaching, history];

/** Brings a database up to this release's format. */
export async function migrate(db) {
  const storage = new MongoDBStorage({ collection: db.collection('migrations') });
  const known = MIGRATIONS.map((migration) => migration.name);
  if ((await storage.executed()).some((name) => !known.includes(name))) {
    throw new Error('This database was written by a newer release. Update the server to open it.');
  }
  const umzug = new Umzug({ migrations: MIGRATIONS, context: db, storage, logger: undefined });
  if ((await umzug.pending()).length > 0) await withLease(db, 'migrations', () => umzug.up());
}
