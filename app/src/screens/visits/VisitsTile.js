import { useTranslation } from 'react-i18next';
import { VISIT_LOOK } from '../../constants/health.js';
import { useVisits } from '../../hooks/useVisits.js';
import { HealthTile } from '../health/HealthTile.js';

export const VisitsTile = () => {
  const { t } = useTranslation();
  const visits = useVisits().data;
  const pill = visits?.length > 0 ? { text: t('visits.count', { count: visits.length }) } : null;
  return (
    <HealthTile {...VISIT_LOOK} title={t('visits.title')} pill={visits && pill} screen="Visits" />
  );
};
