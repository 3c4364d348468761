import { VACCINE_ADVICE, VACCINE_DATA } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

/** What the vaccine texts rest on, how recent they are, and who has reviewed them. */
export function useVaccineStanding() {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { reviewer, reviewedOn } = VACCINE_DATA.review;

  return {
    basis: VACCINE_ADVICE.basis[i18n.language],
    asOf: t('vaccines.sheet.asOf', { date: format.date(VACCINE_DATA.asOf, 'asOf') }),
    isReviewed: Boolean(reviewer),
    review: reviewer
      ? t('vaccines.sheet.reviewed', { reviewer, date: format.date(reviewedOn, 'asOf') })
      : t('vaccines.sheet.notReviewed'),
  };
}
