import { measuresIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useGrowthHistory } from '../../hooks/useGrowthHistory.js';
import { HealthTile } from '../health/HealthTile.js';
import { useGrowthWords } from './useGrowthWords.js';

export const GrowthTile = () => {
  const { t } = useTranslation();
  const words = useGrowthWords();
  const { data: history } = useGrowthHistory();

  function latestFigure([latest]) {
    if (!latest) return null;
    const [name] = measuresIn(latest);
    return { text: words.figure(name, latest[name]) };
  }

  const pill = history && latestFigure(history);
  return <HealthTile {...GROWTH_LOOK} title={t('growth.title')} pill={pill} screen="Growth" />;
};
