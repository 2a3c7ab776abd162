import type { z } from 'zod';
import { executeStatement, type Database } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';

interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A cron expression in UTC, for a job that also runs periodically. */
  schedule?: string;
}

export interface Job {
  name: string;
  schedule?: string;
  runJob: (payload: unknown, dependencies: Dependencies) => Promise<void>;
}

interface EnqueueableJob<Payload> extends Job {
  /** Inside a transaction, the job is queued only if the transaction commits. */
  enqueueJob: (database: Database, payload: Payload) => Promise<void>;
}

/** A job that throws is retried with exponential backoff, so `handler` must be safe to repeat. */
export function defineJob<Payload>(
  { name, payloadSchema, schedule }: JobDefinition<Payload>,
  handler: (payload: Payload, dependencies: Dependencies) => Promise<void>,
): EnqueueableJob<Payload> {
  return {
    name,
    schedule,
    runJob: (payload, dependencies) => handler(payloadSchema.parse(payload), dependencies),
    enqueueJob: (database, payload) =>
      executeStatement(database, 'SELECT graphile_worker.add_job($1, $2::json)', [
        name,
        JSON.stringify(payload),
      ]),
  };
}
