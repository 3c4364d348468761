import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** The mail interface: `send({ to, subject, text, html? })` rejects when the mail was not taken. */
export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return { send: (mail) => transport.sendMail(mail) };
}
