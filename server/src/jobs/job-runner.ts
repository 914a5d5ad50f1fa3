import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import {
  type CronItem,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  Logger as WorkerLogger,
} from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import { DataSource } from 'typeorm';
import { describeError, Logger } from '../core/logger.js';
import { Settings } from '../core/settings.js';
import { createPool } from '../database/create-pool.js';
import type { Job, WorkerPoolName } from './job.js';

const WORKERS_PER_POOL = 3;
const MAX_CONNECTIONS = 4;
const RESTART_DELAY_MS = 2000;

/** Runs background jobs. Modules register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly taskLists: Record<WorkerPoolName, TaskList> = { default: {}, mail: {} };
  private readonly cronItems: CronItem[] = [];
  private readonly pgPool: Pool;
  private readonly shutdownController = new AbortController();
  private supervisors: Promise<void>[] = [];

  constructor(
    settings: Settings,
    private readonly dataSource: DataSource,
    private readonly logger: Logger,
  ) {
    this.pgPool = createPool(settings.databaseUrl, MAX_CONNECTIONS, logger);
    this.scheduleEveryMinute('unlock_abandoned_jobs', () => this.unlockAbandonedJobs());
  }

  registerHandler<Payload extends object>(
    job: Job<Payload>,
    handler: (payload: Payload) => Promise<unknown>,
  ): void {
    this.taskLists[job.pool][job.name] = payload =>
      this.runTask(job.name, () => handler(payload as Payload));
  }

  /** Runs `handler` once a minute on one of the instances. */
  scheduleEveryMinute(name: string, handler: () => Promise<unknown>): void {
    this.taskLists.default[name] = () => this.runTask(name, handler);
    this.cronItems.push({
      task: name,
      match: '* * * * *',
      options: { backfillPeriod: 0, jobKey: name },
    });
  }

  start(): void {
    this.supervisors = [
      this.supervisePool('default', this.cronItems),
      this.supervisePool('mail', []),
    ];
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await Promise.all(this.supervisors);
    await this.pgPool.end();
  }

  /** A worker pool stops itself when it cannot store a job's result, as in a database outage. */
  private async supervisePool(name: WorkerPoolName, cronItems: CronItem[]): Promise<void> {
    const { signal } = this.shutdownController;
    const shutdown = once(signal, 'abort');
    while (!signal.aborted) {
      try {
        const runner = await this.startPool(name, cronItems);
        await Promise.race([runner.promise, shutdown]);
        if (signal.aborted) await runner.stop();
      } catch (error) {
        this.logger.warn({ pool: name, error: describeError(error) }, 'Worker pool failed');
      }
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private startPool(name: WorkerPoolName, cronItems: CronItem[]): Promise<Runner> {
    return run({
      pgPool: this.pgPool,
      taskList: this.taskLists[name],
      parsedCronItems: parseCronItems(cronItems),
      concurrency: WORKERS_PER_POOL,
      noHandleSignals: true,
      // Without batching, a failure to store a job's result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // The metadata argument is dropped because it holds job payloads.
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error') this.logger.warn({ pool: name }, message);
      }),
    });
  }

  private async runTask(name: string, task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      // graphile-worker logs and stores the message of what is thrown.
      throw new Error(`Job ${name} failed: ${JSON.stringify(describeError(error))}`);
    }
  }

  /** graphile-worker leaves a killed instance's jobs locked for four hours. No job runs five minutes. */
  private unlockAbandonedJobs(): Promise<unknown> {
    return this.dataSource.query(`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '5 minutes'
      ))`);
  }
}
