/** Counts the rows inserted into `votes` for `answer` from now on, even if they are deleted again. */
export async function auditVoteRows({ dataSource }, answer) {
  await dataSource.query(`
    CREATE TABLE IF NOT EXISTS inserted_votes (answer_id uuid);
    CREATE OR REPLACE FUNCTION record_inserted_vote() RETURNS trigger LANGUAGE plpgsql AS
      'BEGIN INSERT INTO inserted_votes VALUES (NEW.answer_id); RETURN NULL; END';
    CREATE OR REPLACE TRIGGER record_inserted_vote AFTER INSERT ON votes
      FOR EACH ROW EXECUTE FUNCTION record_inserted_vote()`);

  return async function countVoteRows() {
    const [counts] = await dataSource.sql`
      SELECT
        (SELECT count(*)::int FROM inserted_votes WHERE answer_id = ${answer.id}) AS inserted,
        (SELECT count(*)::int FROM votes WHERE answer_id = ${answer.id}) AS remaining`;
    return counts;
  };
}
