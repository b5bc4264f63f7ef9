import { deletionOf, localDay, logToCsv } from '@fueltoll/core';
import { shareTextFile } from '../services/files';
import { newId } from '../services/ids';
import { saveRecords } from './records';

/** Stores some entries and deletes others, all or none. An entry with no id is a new one. */
export function saveEntries(entries, { deleting = [] } = {}) {
  const records = [
    ...entries.map((entry) => ({ ...entry, id: entry.id ?? newId() })),
    ...deleting.map((entry) => deletionOf(entry)),
  ];
  return saveRecords(records.map((record) => ({ type: 'log', record })));
}

export const exportLog = (log) =>
  shareTextFile({
    name: `${log.kind}-log-${localDay(Date.now())}.csv`,
    text: logToCsv(log),
    mimeType: 'text/csv',
  });
