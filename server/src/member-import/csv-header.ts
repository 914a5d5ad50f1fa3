import Papa from 'papaparse';
import { describeLineProblem, ImportError } from './import-error.js';

export type ColumnName = 'email' | 'name' | 'role' | 'groups';

/** Normalized headings. If a file has several of a column's headings, the first listed is used. */
const HEADINGS: Record<ColumnName, string[]> = {
  email: ['email', 'workemail', 'emailaddress'],
  name: ['name', 'displayname', 'fullname'],
  role: ['role'],
  groups: ['groups', 'group'],
};

const MAX_HEADER_LINE_NUMBER = 50;

export interface CsvHeader {
  lineNumber: number;
  delimiter: string;
  columnCount: number;
  /** -1 for a column that the file lacks. */
  columnIndexes: Record<ColumnName, number>;
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function findHeading(headings: string[], column: ColumnName): string | undefined {
  return HEADINGS[column].find(heading => headings.includes(heading));
}

function getColumnIndex(headings: string[], column: ColumnName, lineNumber: number): number {
  const heading = findHeading(headings, column);
  if (!heading) return -1;
  if (headings.indexOf(heading) !== headings.lastIndexOf(heading)) {
    const cause = `The header has more than one "${column}" column. Keep one of them`;
    throw new ImportError([describeLineProblem(lineNumber, cause)]);
  }
  return headings.indexOf(heading);
}

/**
 * The header is the first line with an email and a name column. Papa Parse detects the delimiter
 * from that line alone, so that a title above it cannot mislead the detection.
 */
export function findHeader(text: string): CsvHeader {
  let problem = describeLineProblem(
    1,
    'The file needs a header with the columns "email" and "name", separated by commas, semicolons or tabs',
  );

  for (const [index, line] of text.split('\n', MAX_HEADER_LINE_NUMBER).entries()) {
    const lineNumber = index + 1;
    const { data, meta } = Papa.parse<string[]>(line, { transform: normalizeHeading });
    const headings = data[0] ?? [];
    const hasEmail = findHeading(headings, 'email') !== undefined;
    const hasName = findHeading(headings, 'name') !== undefined;

    if (hasEmail && hasName) {
      return {
        lineNumber,
        delimiter: meta.delimiter,
        columnCount: headings.length,
        columnIndexes: {
          email: getColumnIndex(headings, 'email', lineNumber),
          name: getColumnIndex(headings, 'name', lineNumber),
          role: getColumnIndex(headings, 'role', lineNumber),
          groups: getColumnIndex(headings, 'groups', lineNumber),
        },
      };
    }
    if (hasEmail || hasName) {
      const missingColumn = hasEmail ? 'name' : 'email';
      problem = describeLineProblem(lineNumber, `The header has no "${missingColumn}" column`);
    }
  }
  throw new ImportError([problem]);
}
