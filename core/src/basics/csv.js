import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
const STARTS_A_FORMULA = /^\s*[=+\-@]|^[\t\r]/;

/** CSV for a spreadsheet: the mark makes Excel read UTF-8, and no text cell can run as a formula. */
export const writeCsv = (headings, rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { escapeFormulae: STARTS_A_FORMULA })}\r\n`;
