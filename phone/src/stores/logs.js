import { deletionOf, localDay, logToCsv } from '@fueltoll/core';
import { shareTextFile } from '../services/files';
import { newId } from '../services/ids';
import { saveRecords } from './records';

/** Each of these stores all of its entries or none. */
export const saveEntries = (entries) =>
  saveRecords(
    entries.map((entry) => ({ type: 'log', record: { ...entry, id: entry.id ?? newId() } })),
  );

export const deleteEntries = (entries) => saveEntries(entries.map((entry) => deletionOf(entry)));

export const exportLog = (log) =>
  shareTextFile({
    name: `${log.kind}-log-${localDay(Date.now())}.csv`,
    text: logToCsv(log),
    mimeType: 'text/csv',
  });
