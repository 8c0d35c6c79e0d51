import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const DAYS_TO_1970 = { 1900: 25569, 1904: 24107 };

/** A number that is shown with zeros before it, in five digits. */
export const padded = number => ({ number });

function cellXml(value, place, epoch) {
  if (value === '') return '';
  if (value instanceof Date)
    return `<c r="${place}" s="1"><v>${value / 864e5 + DAYS_TO_1970[epoch]}</v></c>`;
  if (value.number) return `<c r="${place}" s="2"><v>${value.number}</v></c>`;
  if (value === '#N/A') return `<c r="${place}" t="e"><v>${value}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function sheetXml({ rows, merges = [], isChart }, epoch) {
  if (isChart) return `<chartsheet ${MAIN}><sheetViews><sheetView/></sheetViews></chartsheet>`;
  const rowXml = (cells, index) =>
    `<row r="${index + 1}">${cells.map((value, at) => cellXml(value, `${'ABCDEFGHIJ'[at]}${index + 1}`, epoch)).join('')}</row>`;
  const merged = merges.map(range => `<mergeCell ref="${range}"/>`).join('');
  return `<worksheet ${MAIN}><sheetData>${rows.map(rowXml).join('')}</sheetData><mergeCells>${merged}</mergeCells></worksheet>`;
}

/**
 * An .xlsx file of `{name: sheet}`. A sheet is its rows, or `{rows, merges, isHidden, isChart}`, and a
 * cell is text, a number or a date. An `epoch` of 1904 is written as LibreOffice writes it.
 */
export function workbookOf(byName, { epoch = 1900 } = {}) {
  const sheets = Object.entries(byName).map(([name, sheet], index) => {
    const kind = sheet.isChart ? 'chartsheet' : 'worksheet';
    const given = Array.isArray(sheet) ? { rows: sheet } : sheet;
    return { ...given, name, kind, n: index + 1, path: `${kind}s/sheet${index + 1}.xml` };
  });
  const each = spell => sheets.map(spell).join('');
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${TYPES}.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="${TYPES}.styles+xml"/>${each(({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${TYPES}.${kind}+xml"/>`)}</Types>`,
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr date1904="${epoch === 1904}"/><sheets>${each(({ name, n, isHidden }) => `<sheet name="${name}" sheetId="${n}" state="${isHidden ? 'hidden' : 'visible'}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/>${each(({ n, kind, path }) => `<Relationship Id="r${n}" Type="${RELATIONS}/${kind}" Target="${path}"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(sheets.map(sheet => [`xl/${sheet.path}`, sheetXml(sheet, epoch)])),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
      level: 1,
    }),
  );
}
