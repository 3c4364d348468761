import { useTranslation } from 'react-i18next';
import { usePreference } from '../hooks/useServices.js';
import { Segments } from './Segments.js';

// Each language names itself, so that it can be found from the other.
const LANGUAGES = [
  { value: 'ja', title: '日本語' },
  { value: 'en', title: 'English' },
];

export const LanguageToggle = () => {
  const { t } = useTranslation();
  const [language, choose] = usePreference('language');
  return (
    <Segments label={t('common.language')} options={LANGUAGES} value={language} onChange={choose} />
  );
};
