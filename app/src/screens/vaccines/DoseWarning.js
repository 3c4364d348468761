import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/index.js';
import { useVaccineWords } from './useVaccineWords.js';

export const DoseWarning = ({ warning }) => {
  const { t } = useTranslation();
  const words = useVaccineWords();
  if (!warning) return null;
  const { code, date, isGrave } = warning;
  return (
    <Banner
      tone={isGrave ? 'red' : 'amber'}
      icon="alert-outline"
      text={t(`vaccines.warnings.${code}`, { date: date && words.day(date) })}
    />
  );
};
