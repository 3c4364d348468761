import { VACCINE_ADVICE, doseTitle } from '@hibinoki/domain';

const MAILS = {
  ja: ({ name, when, list }) => ({
    subject: `【ひびのき】あしたは${name}さんの予防接種です`,
    text: `${when}に、${name}さんの予防接種の予定があります。

${list}

持ちもの：${VACCINE_ADVICE.bring.ja}

このメールは、アプリの「その他」→「お知らせ」で止められます。`,
  }),
  en: ({ name, when, list }) => ({
    subject: `${name} has vaccinations tomorrow`,
    text: `${name} has vaccinations planned for ${when}.

${list}

What to bring: ${VACCINE_ADVICE.bring.en}

To stop these emails, open More, then Reminders, in Hibinoki.`,
  }),
};

const DATE_LOCALES = { ja: 'ja-JP', en: 'en-GB' };
const DAY = { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' };

/** Plain text only, so that no name can become markup. */
export function appointmentMail(child, { date, time, doses }, locale) {
  const day = new Date(date).toLocaleDateString(DATE_LOCALES[locale], DAY);
  return MAILS[locale]({
    name: child.name,
    when: time ? `${day} ${time}` : day,
    list: doses.map((dose) => `- ${doseTitle(dose, locale)}`).join('\n'),
  });
}
