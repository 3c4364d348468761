import { useTranslation } from 'react-i18next';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useGrowthHistory } from '../../hooks/useGrowthHistory.js';
import { HealthTile } from '../health/HealthTile.js';
import { useGrowthWords } from './useGrowthWords.js';

export const GrowthTile = () => {
  const { t } = useTranslation();
  const words = useGrowthWords();
  const { data: history } = useGrowthHistory();
  const pill = history && (history.length > 0 ? { text: words.figures(history[0])[0] } : null);
  return <HealthTile {...GROWTH_LOOK} title={t('growth.title')} pill={pill} screen="Growth" />;
};
