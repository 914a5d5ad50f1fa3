import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { describeError } from '../../src/core/logger.js';
import { compileStatement, createParameter } from '../../src/database/compile-statement.js';
import { queryRow, queryRows } from '../../src/database/query.js';
import { test } from '../support/standard-test.js';

test('a prepared statement is parsed once and reused with new values', async ({ server }) => {
  await server.dataSource.transaction(async manager => {
    const selectValue = value =>
      queryRow(manager, sql`SELECT ${value}::int AS value`, { prepared: true });

    expect([await selectValue(1), await selectValue(2)]).toEqual([{ value: 1 }, { value: 2 }]);
    expect(
      await manager.query(
        `SELECT FROM pg_prepared_statements WHERE statement LIKE '%int AS value'`,
      ),
    ).toHaveLength(1);
  });
});

test('a statement rolls back with the transaction of its manager', async ({
  server,
  organization,
}) => {
  const transaction = server.dataSource.transaction(async manager => {
    await queryRows(manager, sql`UPDATE organizations SET name = 'Renamed'`, { prepared: true });
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(
    await server.dataSource.sql`SELECT name FROM organizations WHERE id = ${organization.id}`,
  ).toEqual([{ name: organization.name }]);
});

test('a failed statement releases its connection', async ({ server }) => {
  const { manager } = server.dataSource;
  for (let attempt = 0; attempt < 30; attempt++) {
    await expect(queryRows(manager, sql`SELECT 1 / 0`)).rejects.toThrow('division by zero');
  }
});

test('the log form of a query error holds no parameter', async ({ server }) => {
  const error = await queryRows(server.dataSource.manager, sql`SELECT ${'secret'}::uuid`).catch(
    error => error,
  );

  expect(describeError(error)).toMatchObject({ code: '22P02' });
  expect(JSON.stringify(describeError(error))).not.toContain('secret');
});

test('a compiled statement sends a repeated parameter once', () => {
  const id = createParameter(input => input.id);
  const bindInput = compileStatement(sql`SELECT ${id}, ${'constant'}, ${sql`(SELECT ${id})`}`);

  expect(bindInput({ id: 7 })).toEqual({
    text: 'SELECT $1, $2, (SELECT $1)',
    values: [7, 'constant'],
  });
});
