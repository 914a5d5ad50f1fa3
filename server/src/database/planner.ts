import sql, { raw, type Sql } from 'sql-template-tag';

// A prepared statement needs one plan that is good for a new database and for a large one.

/**
 * PostgreSQL plans a prepared statement again on each call if knowing a value lowers its estimate,
 * as a limit or an array's length does. It cannot look into a subquery, and so keeps one plan.
 */
export function hideFromPlanner(value: unknown, type: 'int' | 'text[]' | 'uuid[]'): Sql {
  return sql`(SELECT ${value}::${raw(type)})::${raw(type)}`;
}

/**
 * A subquery for the rows of `table` that match `key`. `OFFSET 0` keeps it an index lookup. Without
 * it, the planner may merge it into a join that reads the whole table.
 */
export function selectByKey(table: Sql, key: Sql): Sql {
  return sql`(SELECT * FROM ${table} WHERE ${key} OFFSET 0)`;
}

/** Like `selectByKey`, for a lookup that needs no columns and so can skip the heap. */
export function existsByKey(table: Sql, key: Sql): Sql {
  return sql`EXISTS (SELECT FROM ${table} WHERE ${key} OFFSET 0)`;
}
