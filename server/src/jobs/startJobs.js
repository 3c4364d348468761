import { Logger, parseCronItems, run } from 'graphile-worker';
import { withoutContent } from '../withoutContent.js';

/**
 * Runs each `{ name, schedule, run(context) }` on its cron schedule, in UTC. However many
 * processes share the database, one of them takes each turn; a turn that throws is tried again.
 */
export async function startJobs(jobs, context) {
  if (jobs.length === 0) return { stop: () => {} };
  const { db, log } = context;

  const guarded = (job) => () =>
    job.run(context).catch((error) => {
      log.error({ job: job.name, fault: withoutContent(error) }, 'job failed');
      // The queue stores the message, and the original can quote an address.
      throw new Error('See the server log');
    });

  return run({
    pgPool: db.pool,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, guarded(job)])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: 3 },
      })),
    ),
  });
}
