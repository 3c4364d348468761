import { indexRecords, searchIndex } from '../input/index.js';
import { SYMPTOMS } from './visit.js';

const orderOf = ({ date, time, createdAt }) => `${date} ${time ?? '24:00'} ${createdAt}`;

export const newestVisitsFirst = (visits) =>
  [...visits].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));

/** The visits whose follow-up is today or later and has not been recorded, soonest first. */
export const awaitingFollowUp = (visits, today) =>
  newestVisitsFirst(
    visits.filter(
      ({ followUpOn }) => followUpOn >= today && !visits.some(({ date }) => date === followUpOn),
    ),
  ).sort((a, b) => Date.parse(a.followUpOn) - Date.parse(b.followUpOn));

/** Those that are due on the soonest of those days. */
export const nextFollowUps = (visits, today) =>
  awaitingFollowUp(visits, today).filter(
    ({ followUpOn }, _at, [soonest]) => followUpOn === soonest.followUpOn,
  );

export const symptomsAmong = (visits) =>
  SYMPTOMS.filter((code) => visits.some(({ symptomCodes }) => symptomCodes.includes(code)));

/** `namesIn(visit)` gives the words for its codes and its clinic, so that those are found too. */
export const indexVisits = (visits, namesIn) =>
  indexRecords(visits, (visit) => {
    const { symptoms, diagnosis, prescription, note } = visit;
    return [...namesIn(visit), symptoms, diagnosis, prescription, note];
  });

/** The visits of an index that pass each of the filters given. */
export const findVisits = (index, { words, symptom, clinicId }) =>
  (words.trim() ? searchIndex(index, words) : index)
    .map(({ record }) => record)
    .filter((visit) => !symptom || visit.symptomCodes.includes(symptom))
    .filter((visit) => !clinicId || visit.clinicId === clinicId);
