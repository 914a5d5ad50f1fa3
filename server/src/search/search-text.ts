import { normalizeForSearch } from '@upwell/contract';
import sql, { join, type Sql } from 'sql-template-tag';

/** The value of a `search_text` column: one line for each searchable field. */
export function buildSearchText(...fields: string[]): string {
  return fields.map(normalizeForSearch).join('\n');
}

/** True where `column` contains every word of `query`, and everywhere if `query` is empty. */
export function buildSearchCondition(column: Sql, query = ''): Sql {
  const words = normalizeForSearch(query).split(' ').filter(Boolean);
  const conditions = words.map(
    word => sql`${column} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`,
  );
  return join([sql`true`, ...conditions], ' AND ');
}
