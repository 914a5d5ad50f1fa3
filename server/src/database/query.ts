import type { PoolClient, QueryResultRow } from 'pg';
import type { Sql } from 'sql-template-tag';
import { type EntityManager, QueryFailedError } from 'typeorm';

export type Statement = Pick<Sql, 'text' | 'values'>;

const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

interface QueryOptions {
  /** Reuses the plan across calls. For hot statements whose plan does not depend on the values. */
  prepared?: boolean;
}

/**
 * Runs `statement` on TypeORM's connection, inside `manager`'s transaction if it has one.
 * `manager.query` cannot name a statement, which is what makes PostgreSQL prepare it.
 */
export async function queryRows<Row extends QueryResultRow>(
  manager: EntityManager,
  { text, values }: Statement,
  { prepared = false }: QueryOptions = {},
): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  const client: PoolClient = await queryRunner.connect();
  try {
    const name = prepared ? getStatementName(text) : undefined;
    return (await client.query<Row>({ name, text, values })).rows;
  } catch (error) {
    throw new QueryFailedError(text, values, error as Error);
  } finally {
    if (!manager.queryRunner) await queryRunner.release();
  }
}

/** For statements that always return a row, such as aggregates. */
export async function queryRow<Row extends QueryResultRow>(
  manager: EntityManager,
  statement: Sql,
  options?: QueryOptions,
): Promise<Row> {
  const [row] = await queryRows<Row>(manager, statement, options);
  if (!row) throw new Error(`Expected 1 row, received 0: ${statement.text}`);
  return row;
}
