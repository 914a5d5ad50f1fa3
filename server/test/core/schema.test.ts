import { expect } from 'vitest';
import { postAnswer, postQuestion } from '../support/content.js';
import { test } from '../support/standard-test.js';

test('every entity has the columns that the migrations create', async ({ server }) => {
  for (const { tableName, columns } of server.dataSource.entityMetadatas) {
    const storedColumns = await server.dataSource.sql`
      SELECT column_name AS "databaseName", is_nullable = 'YES' AS "isNullable"
      FROM information_schema.columns WHERE table_schema = 'public' AND table_name = ${tableName}`;
    const mapNullability = list =>
      Object.fromEntries(list.map(column => [column.databaseName, column.isNullable]));

    expect(mapNullability(columns), tableName).toEqual(mapNullability(storedColumns));
  }
});

test('the schema refuses a vote across organizations', async ({ server, alice, outsider }) => {
  const answer = await postAnswer(alice, await postQuestion(alice));

  for (const { orgId } of [alice, outsider]) {
    await expect(server.dataSource.sql`
      INSERT INTO votes (org_id, answer_id, voter_id, value, created_at)
      VALUES (${orgId}, ${answer.id}, ${outsider.id}, 1, now())`).rejects.toThrow('foreign key');
  }
});
