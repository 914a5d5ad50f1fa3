import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSessions1799400001000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sessions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        member_id uuid NOT NULL REFERENCES members,
        expires_at timestamptz(3) NOT NULL
      );
      CREATE INDEX sessions_by_member ON sessions (member_id);
      CREATE INDEX sessions_by_expiry ON sessions (expires_at);

      CREATE TABLE token_pairs (
        access_token_hash text COLLATE "C" PRIMARY KEY,
        refresh_token_hash text COLLATE "C" NOT NULL UNIQUE,
        session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
        generation integer NOT NULL,
        access_expires_at timestamptz(3) NOT NULL,
        refresh_expires_at timestamptz(3)
      );
      CREATE INDEX token_pairs_by_session ON token_pairs (session_id, refresh_expires_at);
      CREATE INDEX token_pairs_superseded ON token_pairs (refresh_expires_at)
        WHERE refresh_expires_at IS NOT NULL;

      CREATE TABLE password_codes (
        member_id uuid PRIMARY KEY REFERENCES members,
        code_hash text NOT NULL,
        failure_count integer NOT NULL,
        expires_at timestamptz(3) NOT NULL
      );

      -- The columns are those that rate-limiter-flexible expects.
      CREATE TABLE sign_in_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE sign_in_limits, password_codes, token_pairs, sessions');
  }
}
