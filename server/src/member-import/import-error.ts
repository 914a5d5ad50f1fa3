const MAX_LISTED_PROBLEMS = 50;

/** A refused member file. Each problem is one sentence for whoever made the file. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly problems: string[];

  constructor(problems: string[]) {
    const listedProblems = problems.slice(0, MAX_LISTED_PROBLEMS);
    const unlistedCount = problems.length - listedProblems.length;
    if (unlistedCount > 0) listedProblems.push(`And ${unlistedCount.toLocaleString('en')} more.`);
    super(listedProblems.join('\n'));
    this.problems = listedProblems;
  }
}

export function describeLineProblem(lineNumber: number, cause: string): string {
  return `Line ${lineNumber}: ${cause}.`;
}

const MAX_QUOTED_LENGTH = 80;

interface Cell {
  lineNumber: number;
  column: string;
  value: string;
}

export function describeCellProblem({ lineNumber, column, value }: Cell, cause: string): string {
  // JSON quoting keeps control characters out of the operator's terminal.
  const quotedValue = JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH));
  return `Line ${lineNumber}, ${column} ${quotedValue}: ${cause}.`;
}
