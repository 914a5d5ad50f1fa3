import Papa from 'papaparse';
import { type ColumnName, type CsvHeader, findHeader } from './csv-header.js';
import { describeLineProblem, ImportError } from './import-error.js';
import { IMPORT_LIMIT_MESSAGE, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from './import-limits.js';

const ENCODING_ERROR = 'The text is not UTF-8. Save the file as "CSV UTF-8" and try again';
const QUOTE_ERROR = 'A quoted value does not end with a quotation mark';

/** One non-empty row below the header. Values are trimmed, and empty for a missing column. */
export interface CsvRecord {
  lineNumber: number;
  values: Record<ColumnName, string>;
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

function decodeText(file: Uint8Array): string {
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  // Invalid bytes decode to U+FFFD, and UTF-16 to text with NULs.
  const invalidIndex = text.search(/[\uFFFD\0]/);
  if (invalidIndex === -1) return text;
  const lineNumber = countLineBreaks(text.slice(0, invalidIndex)) + 1;
  throw new ImportError([describeLineProblem(lineNumber, ENCODING_ERROR)]);
}

/** Papa Parse reads a value as quoted only if the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedValue = new RegExp(`(?<=^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  return text.replace(quotedValue, '$1');
}

function findSyntaxError(
  { data: cells, errors }: Papa.ParseStepResult<string[]>,
  { columnCount, delimiter }: CsvHeader,
): string | undefined {
  if (errors.length > 0) return QUOTE_ERROR;
  if (!cells.slice(columnCount).some(Boolean)) return undefined;
  return `The row has ${cells.length} values, but the header has ${columnCount}. Put quotation marks around a value that contains ${JSON.stringify(delimiter)}`;
}

function selectValues(cells: string[], { columnIndexes }: CsvHeader): CsvRecord['values'] {
  return {
    email: cells[columnIndexes.email] ?? '',
    name: cells[columnIndexes.name] ?? '',
    role: cells[columnIndexes.role] ?? '',
    groups: cells[columnIndexes.groups] ?? '',
  };
}

export function readCsvRecords(file: Uint8Array): CsvRecord[] {
  if (file.byteLength > MAX_IMPORT_BYTES) throw new ImportError([IMPORT_LIMIT_MESSAGE]);
  const text = decodeText(file);
  const header = findHeader(text);
  const bodyLines = text.split('\n').slice(header.lineNumber);
  const body = removeSpacesBeforeQuotes(bodyLines.join('\n').trimEnd(), header.delimiter);

  const records: CsvRecord[] = [];
  const problems: string[] = [];
  let lineNumber = header.lineNumber + 1;
  let rowOffset = 0;
  Papa.parse<string[]>(body, {
    delimiter: header.delimiter,
    transform: value => value.trim(),
    step: row => {
      const syntaxError = findSyntaxError(row, header);
      if (syntaxError) {
        problems.push(describeLineProblem(lineNumber, syntaxError));
      } else if (row.data.some(Boolean)) {
        records.push({ lineNumber, values: selectValues(row.data, header) });
      }
      // A quoted value can span several lines.
      lineNumber += countLineBreaks(body.slice(rowOffset, row.meta.cursor));
      rowOffset = row.meta.cursor;
    },
  });

  if (problems.length > 0) throw new ImportError(problems);
  if (records.length > MAX_IMPORT_ROWS) throw new ImportError([IMPORT_LIMIT_MESSAGE]);
  return records;
}
