import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateDelivery1799400003000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE notifications (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        recipient_id uuid NOT NULL,
        type text NOT NULL CHECK (type IN ('invite', 'vote', 'comment', 'closed')),
        question_id uuid NOT NULL,
        answer_id uuid,
        comment_id uuid,
        read boolean NOT NULL DEFAULT false,
        created_at timestamptz(3) NOT NULL,
        FOREIGN KEY (recipient_id, org_id) REFERENCES members (id, org_id),
        FOREIGN KEY (question_id, org_id) REFERENCES questions (id, org_id),
        FOREIGN KEY (answer_id, org_id) REFERENCES answers (id, org_id),
        FOREIGN KEY (comment_id, org_id) REFERENCES comments (id, org_id)
      );
      CREATE INDEX notifications_newest ON notifications (recipient_id, created_at, id);
      CREATE INDEX notifications_unread ON notifications (recipient_id) WHERE NOT read;
      CREATE INDEX notifications_by_answer ON notifications (answer_id, created_at)
        WHERE answer_id IS NOT NULL;
      CREATE UNIQUE INDEX notifications_once_per_question
        ON notifications (question_id, type, recipient_id) WHERE answer_id IS NULL;

      -- One row for each mail that has been queued, so that nobody is mailed twice.
      CREATE TABLE question_mails (
        question_id uuid NOT NULL,
        type text NOT NULL CHECK (type IN ('invite', 'closed')),
        member_id uuid NOT NULL,
        org_id uuid NOT NULL,
        PRIMARY KEY (question_id, type, member_id),
        FOREIGN KEY (question_id, org_id) REFERENCES questions (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );

      -- @socket.io/postgres-adapter passes events of over 8,000 bytes through this table.
      CREATE UNLOGGED TABLE socket_io_attachments (
        id bigserial PRIMARY KEY,
        created_at timestamptz NOT NULL DEFAULT now(),
        payload bytea NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE socket_io_attachments, question_mails, notifications');
  }
}
