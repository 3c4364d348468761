import { Refusal } from '@hibinoki/domain';

/** For a mail that the caller is waiting on: one that is not taken becomes a 503 with `code`. */
export const sendOrRefuse = (mailer, mail, code) =>
  mailer.send(mail).catch((cause) => {
    throw Object.assign(new Refusal(503, code), { cause });
  });
