import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSso1799400004000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE sso_approved_issuers (
        org_id uuid NOT NULL REFERENCES organizations,
        issuer text NOT NULL,
        PRIMARY KEY (org_id, issuer)
      );

      CREATE TABLE sso_connections (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL UNIQUE REFERENCES organizations,
        issuer text NOT NULL,
        client_id text NOT NULL,
        encrypted_client_secret text NOT NULL,
        creates_members boolean NOT NULL DEFAULT false,
        test_result text
      );

      CREATE TABLE sso_identities (
        member_id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        issuer text NOT NULL,
        subject text NOT NULL,
        UNIQUE (org_id, issuer, subject),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );

      CREATE TABLE sso_requests (
        state_hash text PRIMARY KEY,
        connection_id uuid NOT NULL REFERENCES sso_connections ON DELETE CASCADE,
        code_verifier text NOT NULL,
        nonce text NOT NULL,
        purpose jsonb NOT NULL,
        expires_at timestamptz(3) NOT NULL
      );

      CREATE TABLE sso_codes (
        code_hash text PRIMARY KEY,
        member_id uuid NOT NULL REFERENCES sso_identities ON DELETE CASCADE,
        code_challenge text NOT NULL,
        expires_at timestamptz(3) NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE sso_codes, sso_requests, sso_identities, sso_connections, sso_approved_issuers',
    );
  }
}
