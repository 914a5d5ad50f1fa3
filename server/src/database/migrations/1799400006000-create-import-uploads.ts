import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateImportUploads1799400006000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE import_uploads (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL REFERENCES organizations,
        status text NOT NULL DEFAULT 'preview'
          CHECK (status IN ('preview', 'running', 'succeeded', 'failed')),
        file bytea,
        preview jsonb NOT NULL,
        summary jsonb NOT NULL,
        saved_count integer NOT NULL DEFAULT 0,
        problems jsonb NOT NULL DEFAULT '[]',
        created_at timestamptz(3) NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE import_uploads');
  }
}
