import sql from 'sql-template-tag';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/query.js';

/** Mail has workers of its own, so that a slow SMTP server delays nothing else. */
export type WorkerPoolName = 'default' | 'mail';

interface JobOptions {
  pool?: WorkerPoolName;
  /** Lower runs first. */
  priority?: number;
}

/** A kind of background job. A job that throws is retried 24 times, over about three days. */
export class Job<Payload extends object> {
  readonly pool: WorkerPoolName;
  private readonly priority: number;

  constructor(
    readonly name: string,
    { pool = 'default', priority = 0 }: JobOptions = {},
  ) {
    this.pool = pool;
    this.priority = priority;
  }

  /** Adds one job a payload, in order. They commit or roll back with `manager`'s transaction. */
  async enqueue(manager: EntityManager, payloads: Payload[]): Promise<void> {
    await queryRows(
      manager,
      sql`
        SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
          SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
            'identifier', ${this.name}::text, 'priority', ${this.priority}::int, 'payload', payload
          ))
          FROM json_array_elements(${JSON.stringify(payloads)}) AS payload
        ))`,
    );
  }
}
