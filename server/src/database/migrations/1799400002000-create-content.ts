import type { MigrationInterface, QueryRunner } from 'typeorm';

// Every foreign key includes org_id, so no row can link two organizations.
export class CreateContent1799400002000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE questions (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        author_id uuid NOT NULL,
        anonymous boolean NOT NULL,
        title text NOT NULL,
        details text NOT NULL,
        search_text text COLLATE "C" NOT NULL,
        audience text NOT NULL CHECK (audience IN ('org', 'selected')),
        group_ids uuid[] NOT NULL DEFAULT '{}',
        individual_ids uuid[] NOT NULL DEFAULT '{}',
        excluded_ids uuid[] NOT NULL DEFAULT '{}',
        invitee_count integer NOT NULL DEFAULT 0 CHECK (invitee_count >= 0),
        terms_version integer NOT NULL DEFAULT 1,
        status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'deleted')),
        answer_count integer NOT NULL DEFAULT 0 CHECK (answer_count >= 0),
        answer_count_revision integer NOT NULL DEFAULT 0,
        revision integer NOT NULL DEFAULT 0,
        request_hash text NOT NULL,
        closes_at timestamptz(3),
        closed_at timestamptz(3),
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz(3),
        CHECK (status <> 'closed' OR closed_at IS NOT NULL),
        UNIQUE (id, org_id),
        -- Makes status a key column, so that FOR KEY SHARE conflicts with a change of it.
        UNIQUE (id, status),
        FOREIGN KEY (author_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX questions_open ON questions (org_id, audience, created_at, id) WHERE status = 'open';
      CREATE INDEX questions_closed ON questions (org_id, audience, (coalesce(closed_at, closes_at)), id)
        WHERE coalesce(closed_at, closes_at) IS NOT NULL;
      CREATE INDEX questions_by_author ON questions (author_id, created_at);
      CREATE INDEX questions_due ON questions (closes_at) WHERE status = 'open';

      CREATE TABLE question_invitees (
        question_id uuid NOT NULL,
        member_id uuid NOT NULL,
        org_id uuid NOT NULL,
        PRIMARY KEY (question_id, member_id),
        FOREIGN KEY (question_id, org_id) REFERENCES questions (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX question_invitees_by_member ON question_invitees (member_id, question_id);

      CREATE TABLE question_visits (
        question_id uuid NOT NULL,
        member_id uuid NOT NULL,
        org_id uuid NOT NULL,
        visited_at timestamptz(3) NOT NULL,
        PRIMARY KEY (question_id, member_id),
        FOREIGN KEY (question_id, org_id) REFERENCES questions (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );

      CREATE TABLE answers (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        question_id uuid NOT NULL,
        author_id uuid NOT NULL,
        text text NOT NULL,
        search_text text COLLATE "C" NOT NULL,
        score integer NOT NULL GENERATED ALWAYS AS (up_count - down_count) STORED,
        up_count integer NOT NULL DEFAULT 0 CHECK (up_count >= 0),
        down_count integer NOT NULL DEFAULT 0 CHECK (down_count >= 0),
        vote_revision integer NOT NULL DEFAULT 0,
        verdict_count integer NOT NULL DEFAULT 0 CHECK (verdict_count >= 0),
        verdict_sum integer NOT NULL DEFAULT 0,
        comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
        status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'deleted')),
        revision integer NOT NULL DEFAULT 0,
        vote_notified_at timestamptz(3),
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz(3),
        UNIQUE (id, org_id),
        FOREIGN KEY (question_id, org_id) REFERENCES questions (id, org_id),
        FOREIGN KEY (author_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX answers_popular ON answers (question_id, score, up_count, created_at, id)
        WHERE status = 'active';
      CREATE INDEX answers_newest ON answers (question_id, created_at, id) WHERE status = 'active';

      CREATE TABLE votes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        org_id uuid NOT NULL,
        answer_id uuid NOT NULL,
        voter_id uuid NOT NULL,
        value smallint NOT NULL CHECK (value IN (1, -1)),
        created_at timestamptz(3) NOT NULL,
        UNIQUE (answer_id, voter_id),
        FOREIGN KEY (answer_id, org_id) REFERENCES answers (id, org_id),
        FOREIGN KEY (voter_id, org_id) REFERENCES members (id, org_id)
      );

      -- A short-lived log, from which a Popular cursor rebuilds the ranking of its first page.
      CREATE TABLE score_changes (
        question_id uuid NOT NULL,
        transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
        answer_id uuid NOT NULL,
        up_delta smallint NOT NULL,
        down_delta smallint NOT NULL,
        created_at timestamptz(3) NOT NULL
      );
      CREATE INDEX score_changes_by_question ON score_changes (question_id, transaction_id);
      CREATE INDEX score_changes_by_age ON score_changes (created_at);

      CREATE TABLE verdicts (
        member_id uuid NOT NULL,
        answer_id uuid NOT NULL,
        org_id uuid NOT NULL,
        value smallint NOT NULL CHECK (value IN (1, -1, 0)),
        PRIMARY KEY (member_id, answer_id),
        FOREIGN KEY (answer_id, org_id) REFERENCES answers (id, org_id),
        FOREIGN KEY (member_id, org_id) REFERENCES members (id, org_id)
      );

      CREATE TABLE comments (
        id uuid PRIMARY KEY,
        org_id uuid NOT NULL,
        answer_id uuid NOT NULL,
        author_id uuid NOT NULL,
        text text NOT NULL,
        status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'deleted')),
        revision integer NOT NULL DEFAULT 0,
        created_at timestamptz(3) NOT NULL,
        edited_at timestamptz(3),
        UNIQUE (id, org_id),
        FOREIGN KEY (answer_id, org_id) REFERENCES answers (id, org_id),
        FOREIGN KEY (author_id, org_id) REFERENCES members (id, org_id)
      );
      CREATE INDEX comments_oldest ON comments (answer_id, created_at, id) WHERE status = 'active';
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE comments, verdicts, score_changes, votes, answers, question_visits,
        question_invitees, questions
    `);
  }
}
