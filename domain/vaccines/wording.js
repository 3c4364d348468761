// Plain functions of the language: mail and a page for the doctor need them outside the app's own.
import { VACCINE_DATA, vaccineOf } from './catalogue.js';

const WORDS = {
  ja: {
    suffix: 'Ja',
    season: (name, year) => `${name}（${year}年度）`,
    dose: (name, number) => `${name} ${number}回目`,
    andMore: (title, count) => `${title} ほか${count}件`,
  },
  en: {
    suffix: 'En',
    season: (name, year) => `${name} ${year}–${String(year + 1).slice(2)}`,
    dose: (name, number) => `${name}, dose ${number}`,
    andMore: (title, count) => `${title} and ${count} more`,
  },
};

/** A listed vaccine's 'name', 'product' or 'text'. */
export const vaccineWords = (code, part, language) =>
  vaccineOf(code)?.[part + WORDS[language].suffix];

export const vaccineNames = (language) =>
  Object.fromEntries(
    VACCINE_DATA.vaccines.map(({ code }) => [code, vaccineWords(code, 'name', language)]),
  );

/** Such as "5-in-1, dose 2", for a dose or its record. */
export function doseTitle({ vaccineCode, doseNo, season, name }, language) {
  const words = WORDS[language];
  const vaccine = vaccineWords(vaccineCode, 'name', language) ?? name ?? vaccineCode;
  return words.dose(season ? words.season(vaccine, season) : vaccine, doseNo);
}

/** Such as "5-in-1, dose 2 and 3 more". */
export function dosesSummary([first, ...rest], language) {
  const title = doseTitle(first, language);
  return rest.length > 0 ? WORDS[language].andMore(title, rest.length) : title;
}
