import type { Role } from '@upwell/contract';
import * as z from 'zod/mini';
import { collectFieldErrors } from '../organizations/input-error.js';
import { findDomainError } from '../organizations/member-rules.js';
import { nameSchema, newMemberSchema } from '../organizations/organization-schemas.js';
import { type CsvRecord, readCsvRecords } from './csv-records.js';
import { describeCellProblem, ImportError } from './import-error.js';

const ROLE_ERROR = 'Use "member" or "admin", or leave it empty';

const rowSchema = z.extend(newMemberSchema, { groups: z.array(nameSchema) });

export interface MemberRow {
  lineNumber: number;
  email: string;
  name: string;
  /** Undefined keeps an existing member's role. */
  role?: Role;
  groups: string[];
}

function parseValues(values: CsvRecord['values']) {
  return rowSchema.safeParse({
    ...values,
    // Autocorrect curls the apostrophe in addresses such as o'neil@example.com.
    email: values.email.replaceAll('’', "'"),
    role: values.role || undefined,
    groups: values.groups.split('|').filter(name => name.trim()),
  });
}

function describeColumnErrors(
  { lineNumber, values }: CsvRecord,
  columnErrors: Record<string, string | undefined>,
): string[] {
  return Object.entries(values).flatMap(([column, value]) => {
    const cause = columnErrors[column];
    return cause ? [describeCellProblem({ lineNumber, column, value }, cause)] : [];
  });
}

function findConflict(row: MemberRow, earlierRow: MemberRow | undefined): string | undefined {
  if (!earlierRow || (earlierRow.name === row.name && earlierRow.role === row.role)) {
    return undefined;
  }
  return `Line ${earlierRow.lineNumber} has the same address with a different name or role`;
}

/** Returns one row for each address, or throws an `ImportError` that lists every invalid line. */
export function parseMemberFile(file: Uint8Array, domains: string[]): MemberRow[] {
  const rowsByEmail = new Map<string, MemberRow>();
  const problems: string[] = [];

  for (const record of readCsvRecords(file)) {
    const { data, error } = parseValues(record.values);
    if (error) {
      const columnErrors = collectFieldErrors(error);
      if (columnErrors.role) columnErrors.role = ROLE_ERROR;
      problems.push(...describeColumnErrors(record, columnErrors));
      continue;
    }

    const row = { ...data, lineNumber: record.lineNumber };
    const earlierRow = rowsByEmail.get(row.email);
    const emailError = findDomainError(row.email, domains) ?? findConflict(row, earlierRow);
    if (emailError) {
      problems.push(...describeColumnErrors(record, { email: emailError }));
    } else if (earlierRow) {
      // HR systems often write one row for each of a person's groups.
      for (const group of row.groups) earlierRow.groups.push(group);
    } else {
      rowsByEmail.set(row.email, row);
    }
  }

  if (problems.length > 0) throw new ImportError(problems);
  return [...rowsByEmail.values()];
}
