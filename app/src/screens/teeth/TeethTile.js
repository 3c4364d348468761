import { useTranslation } from 'react-i18next';
import { TEETH_LOOK } from '../../constants/handbook.js';
import { useMouth } from '../../hooks/useMouth.js';
import { HealthTile } from '../health/HealthTile.js';

export const TeethTile = () => {
  const { t } = useTranslation();
  const { data: mouth } = useMouth();

  function furthest({ counts }) {
    const state = ['replaced', 'erupted'].find((one) => counts[one] > 0);
    return state ? { text: t(`teeth.counts.${state}`, { count: counts[state] }) } : null;
  }

  const pill = mouth && furthest(mouth);
  return <HealthTile {...TEETH_LOOK} title={t('teeth.title')} pill={pill} screen="Teeth" />;
};
