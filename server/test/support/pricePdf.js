const SIZE = 8;
const ROW = 12;
const PRODUCTS = ['RON 100', 'RON 97', 'RON 95', 'RON 91', 'DIESEL', 'DIESEL PLUS', 'KEROSENE'];
const LEFT = { province: 20, place: 110, product: 220, brand: 300, range: 380, common: 480 };

const drawn = ([text, left, down]) =>
  `BT /F ${SIZE} Tf ${left} ${800 - down} Td (${text.replace(/[()]/g, '\\$&')}) Tj ET`;

/** A PDF whose pages are lists of `[text, left, down]`. A page with none is a grey sheet, as a scan is. */
export function pdfOf(...pages) {
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 600 800] /Resources << /Font << /F ${font} >> >> >>`,
    ...pages.flatMap((labels, index) => {
      const content = labels.map(drawn).join('\n') || '0.9 g 0 0 600 800 re f';
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + trailer, 'latin1');
}

const line = (down, cells) =>
  Object.entries(cells)
    .filter(([, text]) => text)
    .map(([column, text]) => [text, LEFT[column], down]);

/** How far down the page the middle row of a place is. */
export const middleOfPlace = (index) => 80 + ROW * (7 * index + 4);

const centred = (column, name, down) =>
  name
    .split('\n')
    .map((text, index, lines) => [
      text,
      LEFT[column],
      down + 10 * (index - (lines.length - 1) / 2),
    ]);

/**
 * A made-up page in DOE's manner. `places` is `{ name: { PRODUCT: [range, common] } }`, and
 * `provinces` is `{ name: how many of the places are its own }`.
 */
export function pricePage({ titles = [], places, provinces, header = true }) {
  let first = 0;
  const headings = {
    province: provinces && 'PROVINCE',
    place: provinces ? 'CITY/MUNICIPALITY' : 'AREA',
    product: 'PRODUCT',
    brand: 'INDEPENDENT',
    range: 'OVERALL RANGE',
    common: 'COMMON PRICE',
  };
  return [
    ...titles.map((title, index) => [title, 240, 30 + ROW * index]),
    ...(header ? line(80, headings) : []),
    ...Object.entries(provinces ?? {}).flatMap(([name, count]) =>
      centred('province', name, middleOfPlace((first += count) - (count + 1) / 2)),
    ),
    ...Object.entries(places).flatMap(([name, prices], index) => [
      ...centred('place', name, middleOfPlace(index)),
      ...PRODUCTS.flatMap((product, row) => {
        const [range, common] = prices[product] ?? ['-', 'NONE'];
        const brand = prices[product] && '99.99 - 99.99';
        return line(middleOfPlace(index) + ROW * (row - 3), { product, brand, range, common });
      }),
    ]),
  ];
}

/** A closing summary, from `{ product: [range, common] }`. */
export const summaryTable = (prices) => [
  ...line(700, { product: 'Product', range: 'Overall Range', common: 'Common Price' }),
  ...Object.entries(prices).flatMap(([product, [range, common]], row) =>
    line(700 + ROW * (row + 1), { product, range, common }),
  ),
];

/** A whole publication with one price: Manila's diesel in the week given. */
export const dieselPdf = (week, common) =>
  pdfOf(
    pricePage({
      titles: ['NCR', `(For the week of ${week})`],
      places: { 'Manila City': { DIESEL: ['50.00 - 70.00', common] } },
    }),
  );
