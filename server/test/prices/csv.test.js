import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asLines } from '../../../core/test/support/observations.js';
import { readPublication } from '../../src/services/prices/publication.js';

const HEADER = 'region,city,grade,date,low,high,common';
const ROWS = ['NCR,,Diesel,2025-03-04,,,55.5', 'NCR,Parañaque City,RON 95,2025-03-11,60.1,70,'];
const CLEAN = [HEADER, ...ROWS].join('\n');

const read = async (text) => asLines((await readPublication(Buffer.from(text))).observations);

const AS_PEOPLE_SAVE_IT = {
  'as it is': CLEAN,
  'from Excel on Windows': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n,,,,,,\r\n`,
  'with semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  'with tabs and padding': CLEAN.replaceAll(',', ' \t '),
  'under a title, with a footnote': `Pump prices\n\n${CLEAN}\n\nSource: DOE`,
  'with the month first': CLEAN.replace(/2025-03-(\d\d)/g, '3/$1/2025'),
  'with the day first': CLEAN.replace(/2025-03-(\d\d)/g, '$1/03/25'),
  'with the month by name': CLEAN.replace(/2025-03-(\d\d)/g, '$1-Mar-25'),
  'dated later in the week': CLEAN.replace('03-04', '03-10'),
  'with a row twice, and kerosene': `${CLEAN}\n${ROWS[0]}\nNCR,,Kerosene,2025-03-04,,,70`,
  'in other words and another order': [
    'Date,Grade,Region,City,Common,Low,High,Remark',
    '2025-03-04,DIESEL,Metro Manila,N/A,₱55.50,-,#N/A,"a, b"',
    '2025-03-11,Gasoline (RON95),ncr,Paran\u0303aque  City,none,60.10,70.00,',
  ].join('\n'),
};

for (const [manner, text] of Object.entries(AS_PEOPLE_SAVE_IT)) {
  test(`a CSV reads the same ${manner}`, async () => assert.deepEqual(await read(text), ROWS));
}

test('one bad row refuses the file, by its number and its fault', async () => {
  for (const [row, fault] of [
    ['Atlantis,,Diesel,2025-03-04,50,60,55', 'the region cell "Atlantis" cannot be read'],
    ['CAR,,LPG,2025-03-04,50,60,55', 'the grade cell "LPG" cannot be read'],
    ['CAR,,Diesel,2025-02-30,50,60,55', 'the date cell "2025-02-30" cannot be read'],
    ['CAR,,Diesel,,50,60,55', 'the date cell "" cannot be read'],
    ['CAR,,Diesel,2025-03-04,5O,60,55', 'the low cell "5O" cannot be read'],
    ['CAR,,Diesel,2025-03-04,50,60,0', '0 is not a price between 20 and 400'],
    ['CAR,,Diesel,2025-03-04,60,50,', 'its prices are not in the order low, common, high (60, 50)'],
    ['CAR,,Diesel,2025-03-04,50,55,52,60', 'it has more cells than there are columns'],
    ['CAR,,Diesel,2205-03-05,50,60,55', '2205-03-05 is not between 2000-01-01 and today'],
    [
      'CAR,?,Diesel,2025-03-04,50,60,55',
      'its city is not a name in Latin letters, at most 100 long',
    ],
    ['NCR,,Diesel,2025-03-05,,,56', 'row 2 has other figures for this place and week'],
  ]) {
    await assert.rejects(read(`${CLEAN}\n${row}`), { message: `In row 4: ${fault}.` });
  }
});

test('a file that is no price table, or could mean two things, is refused', async () => {
  for (const [text, reason] of [
    ['', /neither a PDF nor a CSV with the columns/],
    [CLEAN.replace('common', 'price'), /with the columns/],
    [HEADER, /holds no prices/],
    [Buffer.from(CLEAN, 'latin1'), /CSV UTF-8/],
    [`${HEADER}\nNCR,"Manila,Diesel,2025-03-04,50,60,55`, /Row 2: Quoted field unterminated/],
    [
      `${HEADER}\nNCR,,Diesel,1/2/2025,50,60,55`,
      /whether 1\/2\/2025 has the day or the month first/,
    ],
    [CLEAN + '\n'.repeat(250_001), /more than 250000 rows/],
  ]) {
    await assert.rejects(read(text), { name: 'Refusal', message: reason });
  }
});
