import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDirectory1799400000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;

      CREATE TABLE organizations (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        sso_enabled boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL
      );

      CREATE TABLE organization_domains (
        domain text PRIMARY KEY CHECK (domain = lower(domain)),
        org_id uuid NOT NULL REFERENCES organizations
      );

      CREATE TABLE members (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        display_name text NOT NULL,
        email text NOT NULL UNIQUE CHECK (email = lower(email)),
        search_text text COLLATE "C" NOT NULL,
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'admin')),
        push_opt_in boolean NOT NULL DEFAULT true,
        email_opt_in boolean NOT NULL DEFAULT true,
        password_hash text,
        created_at timestamptz(3) NOT NULL,
        deactivated_at timestamptz(3),
        UNIQUE (id, org_id)
      );
      CREATE INDEX members_by_name ON members (org_id, search_text, id);
      CREATE INDEX members_active ON members (org_id) WHERE deactivated_at IS NULL;
      CREATE INDEX members_deactivated ON members (id) WHERE deactivated_at IS NOT NULL;
      CREATE INDEX members_by_deactivation ON members (org_id, deactivated_at)
        WHERE deactivated_at IS NOT NULL;
      CREATE INDEX members_search ON members USING gin (search_text gin_trgm_ops);

      CREATE TABLE groups (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        name text NOT NULL,
        search_text text COLLATE "C" NOT NULL,
        UNIQUE (org_id, search_text),
        UNIQUE (id, org_id)
      );

      CREATE TABLE group_members (
        group_id uuid NOT NULL,
        member_id uuid NOT NULL,
        org_id uuid NOT NULL,
        PRIMARY KEY (group_id, member_id),
        FOREIGN KEY (group_id, org_id) REFERENCES groups (id, org_id) ON DELETE CASCADE,
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX group_members_by_member ON group_members (member_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE group_members, groups, members, organization_domains, organizations',
    );
  }
}
