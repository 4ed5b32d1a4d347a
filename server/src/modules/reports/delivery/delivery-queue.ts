import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type PgBoss from 'pg-boss';
import type { Queryable } from '../../../db/database.js';

const QUEUE_NAME = 'deliver-report';

/** Adds a job, and returns the column values that assign it to a report. */
export type EnqueueJob = (
  delayMs?: number,
) => Promise<{ deliveryState: 'queued'; jobId: string; dueAt: Date }>;

/**
 * A job has no payload: its report holds the job's id. So the queue stores nothing about a user,
 * and a job that was replaced, or whose report was deleted, has no effect.
 */
export interface DeliveryQueue {
  /** Runs a transaction whose writes and jobs are committed together. */
  runTransaction: (
    run: (transaction: Queryable, enqueueJob: EnqueueJob) => Promise<void>,
  ) => Promise<void>;
  /** Calls `listener` after each `runTransaction` in this process. */
  addCommitListener: (listener: () => void) => void;
  fetchJobId: () => Promise<string | undefined>;
  isJobWaiting: (jobId: string) => Promise<boolean>;
  /** Returns a fetched job to the queue, to run again after a backoff. */
  failJob: (jobId: string) => Promise<void>;
  deleteJob: (jobId: string, transaction?: Queryable) => Promise<void>;
}

export async function createDeliveryQueue(db: Queryable, jobQueue: PgBoss): Promise<DeliveryQueue> {
  const commitListeners: (() => void)[] = [];
  await jobQueue.createQueue(QUEUE_NAME, {
    name: QUEUE_NAME,
    retryLimit: 5,
    retryDelay: 1,
    retryBackoff: true,
  });

  async function sendJob(transaction: Queryable, delayMs = 0): ReturnType<EnqueueJob> {
    const jobId = randomUUID();
    const dueAt = new Date(Date.now() + delayMs);
    const startAfter = delayMs > 0 ? dueAt : undefined;
    await jobQueue.send({
      name: QUEUE_NAME,
      options: { id: jobId, startAfter, db: adaptConnection(transaction) },
    });
    return { deliveryState: 'queued', jobId, dueAt };
  }

  return {
    async runTransaction(run) {
      await db.transaction((transaction) =>
        run(transaction, (delayMs) => sendJob(transaction, delayMs)),
      );
      for (const listener of commitListeners) listener();
    },

    addCommitListener(listener) {
      commitListeners.push(listener);
    },

    async fetchJobId() {
      const [job] = await jobQueue.fetch(QUEUE_NAME);
      return job?.id;
    },

    async isJobWaiting(jobId) {
      const job = await jobQueue.getJobById(QUEUE_NAME, jobId);
      return job?.state === 'created' || job?.state === 'retry';
    },

    failJob: (jobId) => jobQueue.fail(QUEUE_NAME, jobId),
    deleteJob: (jobId, transaction = db) =>
      jobQueue.deleteJob(QUEUE_NAME, jobId, { db: adaptConnection(transaction) }),
  };
}

/** Lets pg-boss run its SQL, which has `$1` placeholders, in a Drizzle transaction. */
function adaptConnection(transaction: Queryable): PgBoss.Db {
  return {
    executeSql(text, values: unknown[]) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) =>
          index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1]),
        );
      return transaction.execute(sql.join(chunks));
    },
  };
}
