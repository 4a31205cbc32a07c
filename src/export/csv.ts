import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

export type CsvValue = string | number | null;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Also the full-width signs, which Excel accepts in East Asian locales, and leading space. */
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. Numbers stay numbers. */
export function encodeCsv(columnNames: string[], rows: CsvValue[][]): Uint8Array {
  const text = unparse(
    { fields: columnNames, data: rows },
    // Quoting all text keeps it in one cell where the locale's separator is a semicolon.
    { escapeFormulae: FORMULA_START, quotes: (value) => typeof value === 'string' },
  );
  return strToU8(`${BYTE_ORDER_MARK}${text}\r\n`);
}
