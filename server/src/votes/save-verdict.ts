import type { VoteRequest } from '@upwell/contract';
import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { VerdictEntity } from '../database/entities/verdict.entity.js';
import { queryRows } from '../database/query.js';
import type { Vote } from './save-vote.js';

/** Call it after `saveVote` in the same transaction, which then holds the answer's row lock. */
export async function saveVerdict(
  manager: EntityManager,
  { voter, answerId, value }: Vote,
  action: NonNullable<VoteRequest['verdict']>,
): Promise<void> {
  const key = { memberId: voter.id, answerId, orgId: voter.orgId };
  const previous = await manager.findOneBy(VerdictEntity, key);
  const next = action === 'record' ? { ...key, value } : null;

  if (next) await manager.upsert(VerdictEntity, next, ['memberId', 'answerId']);
  else await manager.delete(VerdictEntity, key);

  await queryRows(
    manager,
    sql`
      UPDATE answers
      SET verdict_count = verdict_count + ${Number(next !== null) - Number(previous !== null)},
        verdict_sum = verdict_sum + ${(next?.value ?? 0) - (previous?.value ?? 0)}
      WHERE id = ${answerId}`,
  );
}
