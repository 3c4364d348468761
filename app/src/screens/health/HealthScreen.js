import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/index.js';

export const HealthScreen = () => {
  const { t } = useTranslation();
  return <ScreenFrame isRoot title={t('tabs.Health')} />;
};
