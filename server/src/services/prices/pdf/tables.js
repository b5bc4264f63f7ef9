import { parseNumber } from '#core';
import { productNamed, regionNamed } from '../names.js';
import { middleOf, onOneLine, textOf } from './pages.js';

/** A heading can be two lines, one above and one below the line of PRODUCT. */
function columnsAt(product, labels) {
  const headings = labels.filter(({ y }) => Math.abs(y - product.y) <= product.size);
  const heading = (pattern) => headings.find(({ text }) => pattern.test(text));
  const [range, common] = [heading(/^overall/i), heading(/^common/i)];
  if (!(product.right < range?.left && range.right < common?.left)) return null;
  const before = headings.filter(({ right }) => right < range.left);
  return {
    province: heading(/^province/i),
    place: heading(/^(area|cit(y|ies)|municipalit)/i),
    rangeFrom: Math.max(...before.map(({ right }) => right)),
    commonFrom: common.left,
  };
}

/** DOE writes an empty cell as a dash, NONE, NO LFRO, #N/A or 0.00. */
const figuresIn = (labels) =>
  (textOf(labels).match(/\d[\d.,]*/g) ?? []).map(parseNumber).filter((figure) => figure !== 0);

/** Blank cells leave no text, so a figure's column is known only by where it stands. */
function rowAt(label, labels, { rangeFrom, commonFrom }) {
  const cells = labels.filter((cell) => cell.left > rangeFrom && onOneLine(label, cell));
  const range = figuresIn(cells.filter((cell) => middleOf(cell) < commonFrom));
  const common = figuresIn(cells.filter((cell) => middleOf(cell) >= commonFrom));
  const isCrowded = range.length > 2 || common.length > 1;
  return {
    label,
    grade: productNamed(label.text),
    // A one-sided range means that only one price was seen.
    low: range[0],
    high: range.at(-1),
    common: common[0],
    problem: isCrowded ? 'it has more figures than a range and a common price' : undefined,
  };
}

/**
 * A page's tables, `{ columns, region, rows, labels }`, one for each header. Rows above the first
 * header go on from the page before, whose `columns` they take.
 */
export function tablesOn(page, earlierColumns) {
  const headers = page.filter(({ text }) => /^products?$/i.test(text)).sort((a, b) => a.y - b.y);
  const edges = [-Infinity, ...headers.map(({ y }) => y), Infinity];
  let title = [];
  return [earlierColumns, ...headers.map((at) => columnsAt(at, page))].map((columns, index) => {
    const labels = page.filter(({ y }) => y > edges[index] && y < edges[index + 1]);
    const products = labels.filter(({ text }) => productNamed(text)).sort((a, b) => a.y - b.y);
    const rows = columns ? products.map((label) => rowAt(label, labels, columns)) : [];
    const region = title.map(({ text }) => regionNamed(text)).find(Boolean);
    title = labels.filter(({ y }) => y > (products.at(-1)?.y ?? -Infinity));
    return { columns, region, rows, labels };
  });
}
