import { createApp } from './createApp.js';
import { migrate } from './database/migrate.js';
import { openDatabase } from './database/openDatabase.js';
import { listen } from './http/listen.js';
import { startJobs } from './jobs/startJobs.js';
import { createMailer } from './mail/createMailer.js';
import { createPrintPartner } from './orders/createPrintPartner.js';
import { openPhotoFiles } from './photos/openPhotoFiles.js';
import { removeUnusedPhotos } from './photos/removeUnusedPhotos.js';
import { reminderJobs } from './reminders/index.js';

const JOBS = [removeUnusedPhotos, ...reminderJobs];

const systemClock = () => new Date().toISOString();

/** Migrates, then serves. Routes get all they use from `context`, so a test can hand in its own. */
export async function startServer({ settings, log, now = systemClock, jobs = JOBS }) {
  const photoFiles = await openPhotoFiles(settings.MEDIA_DIR);
  await migrate(settings.DATABASE_URL, log);
  const db = openDatabase(settings.DATABASE_URL, log);
  const mailer = createMailer(settings);
  const printPartner = createPrintPartner(settings);
  const context = { settings, log, now, db, photoFiles, mailer, printPartner };
  const http = await listen(createApp(context), { port: settings.PORT, host: settings.HOST });
  const worker = await startJobs(jobs, context);

  const stop = async () => {
    await Promise.all([http.close(), worker.stop()]);
    await db.close();
  };
  let stopping;
  return { port: http.port, context, close: () => (stopping ??= stop()) };
}
