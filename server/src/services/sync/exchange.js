import { keyOf, unpackDrive } from '#core';
import { pullPage } from './pull.js';
import { pushChanges } from './push.js';

const versionOf = (change) => `${keyOf(change)} ${change.revisions[0]}`;

/** The answer to one `POST /sync`. */
export async function exchange(db, userId, { cursor, changes, packed, withLost }) {
  const results = await pushChanges(db, userId, changes);
  const { rows, ...page } = await pullPage(db, userId, cursor);
  const justSent = new Set(
    changes
      .filter(({ revisions }, index) => revisions && results[index].status === 'stored')
      .map(versionOf),
  );
  const wanted = rows.filter(
    (row) => (withLost || row.type !== 'lost') && (row.bond || !justSent.has(versionOf(row))),
  );
  return {
    ...page,
    results,
    changes: wanted.map(({ type, record, revisions, bond }) => ({
      type,
      record: packed ? record : unpackDrive(record),
      revisions,
      ...(bond && { group: bond }),
    })),
  };
}
