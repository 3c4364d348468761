import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/index.js';
import { usePreference } from '../../hooks/useServices.js';

const APPEARANCES = ['system', 'light', 'dark'];

export const AppearanceToggle = () => {
  const { t } = useTranslation();
  const [appearance, choose] = usePreference('appearance');
  const options = APPEARANCES.map((value) => ({ value, title: t(`more.appearances.${value}`) }));
  return (
    <Segments label={t('more.appearance')} options={options} value={appearance} onChange={choose} />
  );
};
