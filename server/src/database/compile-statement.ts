import sql, { type Sql } from 'sql-template-tag';
import type { Statement } from './query.js';

/** Stands for a value that `readValue` takes from the input of a compiled statement. */
export function createParameter<Input>(readValue: (input: Input) => unknown): Sql {
  return sql`${readValue}`;
}

/** Builds the text of a hot statement once, and sends a parameter once however often it occurs. */
export function compileStatement<Input>({ strings, values }: Sql): (input: Input) => Statement {
  const parameters = [...new Set(values)];
  const placeholders = values.map(value => `$${parameters.indexOf(value) + 1}`);
  const text = String.raw({ raw: strings }, ...placeholders);
  return input => ({
    text,
    values: parameters.map(value => (typeof value === 'function' ? value(input) : value)),
  });
}
