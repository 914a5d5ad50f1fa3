import { ApiError } from '@upwell/contract';
import type {
  EntityManager,
  EntityTarget,
  FindOptionsWhere,
  ObjectLiteral,
  QueryDeepPartialEntity,
} from 'typeorm';

/**
 * Inserts a row under a client-made id. Resolves to false for a retry, which is when the stored
 * row matches all of `identity`. Any other use of the id throws `id_taken`.
 *
 * Call it before checks that a retry must skip, such as whether the question is still open.
 */
export async function insertOnce<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  identity: FindOptionsWhere<Entity>,
  otherValues: QueryDeepPartialEntity<Entity>,
): Promise<boolean> {
  const { raw: insertedRows } = await manager
    .createQueryBuilder()
    .insert()
    .into(entity)
    .values({ ...identity, ...otherValues })
    .orIgnore()
    .returning('id')
    .updateEntity(false)
    .execute();
  if (insertedRows.length > 0) return true;
  if (!(await manager.existsBy(entity, identity))) throw new ApiError('id_taken');
  return false;
}
