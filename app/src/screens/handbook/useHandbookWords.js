import { handbookWords } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { dayAndTime } from '../../utils/dayAndTime.js';
import { useGrowthWords } from '../growth/index.js';

export function useHandbookWords() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { figures } = useGrowthWords();
  const day = (date) => format.dateSeenFrom(date, today);
  const coded = (name, value) =>
    value !== null && t(`records.handbookRecord.values.${name}.${value}`);

  return {
    label: (entry) => handbookWords(entry, 'label', i18n.language),
    hint: (entry) => handbookWords(entry, 'hint', i18n.language),

    /** When a page begins, and how much of it is filled in. */
    standing: ({ dueOn, recorded }) =>
      format.facts(
        dueOn && t('handbook.from', { date: day(dueOn) }),
        recorded > 0 && t('handbook.recorded', { number: recorded }),
      ),

    /** The gist of a record on one line, without its note. */
    gist: (record) =>
      format.facts(
        coded('answer', record.answer),
        record.achievedOn && dayAndTime(day(record.achievedOn), record.birthTime, format),
        coded('result', record.result),
        record.stoolColour && t('handbook.stoolNumber', { number: record.stoolColour }),
        ...figures(record),
      ),
  };
}
