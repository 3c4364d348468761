// A phone whose app stays closed cannot learn what another member planned, so the server mails too.
import {
  REMINDER_TIME,
  appointmentsOf,
  dateIn,
  plusDays,
  takesPrompts,
  timeIn,
  wantsReminderMail,
} from '@hibinoki/domain';
import { selectRecords } from '../records/tables.js';
import { withoutContent } from '../withoutContent.js';
import { appointmentMail } from './appointmentMail.js';

// Every zone's tomorrow is within two days of today in UTC.
const PLANNED_SOON = `
  SELECT DISTINCT d.child_id AS "childId", d.planned_on AS date, f.time_zone AS "timeZone"
  FROM doses d JOIN families f ON f.id = d.family_id
  WHERE d.done_on IS NULL AND d.planned_on BETWEEN $1::date AND $1::date + 2`;

const NOT_YET_MAILED = `
  SELECT u.id, u.email, u.locale, u.reminder_mail AS "reminderMail", m.relation
  FROM children c JOIN members m USING (family_id) JOIN users u ON u.id = m.user_id
  WHERE c.id = $1 AND u.email_confirmed AND NOT EXISTS (
    SELECT FROM reminder_mails WHERE child_id = $1 AND planned_on = $2 AND user_id = u.id
  )`;

const CLAIM = `
  INSERT INTO reminder_mails (user_id, child_id, planned_on) VALUES ($1, $2, $3)
  ON CONFLICT DO NOTHING RETURNING user_id`;

/** A second process waits on the claim. A mail that is not taken rolls it back for the next turn. */
const mailOnce = ({ db, mailer }, user, child, appointment) =>
  db.transaction(async (tx) => {
    if (!(await tx.one(CLAIM, [user.id, child.id, appointment.date]))) return;
    await mailer.send({ to: user.email, ...appointmentMail(child, appointment, user.locale) });
  });

async function mailFamily(context, { childId, date }) {
  const { db, log } = context;
  const members = await db.all(NOT_YET_MAILED, [childId, date]);
  const readers = members.filter((member) => wantsReminderMail(member, member.relation));
  if (readers.length === 0) return;

  const [child] = await selectRecords(db, 'child', 'id = $1', [childId]);
  const doses = await selectRecords(db, 'dose', 'child_id = $1', [childId]);
  const appointment = appointmentsOf(doses).find((one) => one.date === date);
  if (!appointment || !takesPrompts(child)) return;

  for (const user of readers) {
    await mailOnce(context, user, child, appointment).catch((error) =>
      log.error({ fault: withoutContent(error) }, 'reminder not sent'),
    );
  }
}

/** Mails tomorrow's appointments to each family whose clock has passed the reminder time. */
export async function mailReminders(context) {
  const { db } = context;
  const now = context.now();
  const today = dateIn(now, 'UTC');
  const isDue = ({ date, timeZone }) =>
    date === plusDays(dateIn(now, timeZone), 1) && timeIn(now, timeZone) >= REMINDER_TIME;

  const planned = await db.all(PLANNED_SOON, [today]);
  for (const appointment of planned.filter(isDue)) await mailFamily(context, appointment);
  await db.all('DELETE FROM reminder_mails WHERE planned_on < $1', [today]);
}
