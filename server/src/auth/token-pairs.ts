import type { Tokens } from '@upwell/contract';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';
import { type EntityManager, IsNull, LessThanOrEqual, Not } from 'typeorm';
import type { SessionEntity } from '../database/entities/session.entity.js';
import { TokenPairEntity } from '../database/entities/token-pair.entity.js';
import { ACCESS_TOKEN_LIFETIME, REFRESH_GRACE_PERIOD } from './session-lifetimes.js';
import { generateToken, hashToken } from './tokens.js';

interface NewTokenPair {
  session: SessionEntity;
  generation: number;
  now: Date;
  accessLifetime?: Duration;
}

export async function insertTokenPair(
  manager: EntityManager,
  { session, generation, now, accessLifetime = ACCESS_TOKEN_LIFETIME }: NewTokenPair,
): Promise<Required<Tokens>> {
  const token = generateToken();
  const refreshToken = generateToken();
  const accessExpiresAt = min([add(now, accessLifetime), session.expiresAt]);
  await manager.insert(TokenPairEntity, {
    accessTokenHash: hashToken(token),
    refreshTokenHash: hashToken(refreshToken),
    sessionId: session.id,
    generation,
    accessExpiresAt,
  });
  return { token, refreshToken, expiresIn: differenceInSeconds(accessExpiresAt, now) };
}

interface Rotation {
  session: SessionEntity;
  pair: TokenPairEntity;
  now: Date;
}

/**
 * Issues a successor of `pair`. `pair` itself stays valid, since the response can be lost. Its use
 * starts the grace period of its predecessors, and of siblings issued for lost responses.
 */
export async function rotateTokenPair(
  manager: EntityManager,
  { session, pair, now }: Rotation,
): Promise<Required<Tokens>> {
  const isSuperseded = pair.refreshExpiresAt !== null;
  if (!isSuperseded) {
    await manager.update(
      TokenPairEntity,
      {
        sessionId: session.id,
        generation: LessThanOrEqual(pair.generation),
        refreshTokenHash: Not(pair.refreshTokenHash),
        refreshExpiresAt: IsNull(),
      },
      { refreshExpiresAt: add(now, REFRESH_GRACE_PERIOD) },
    );
  }
  return insertTokenPair(manager, { session, generation: pair.generation + 1, now });
}
