import { useTranslation } from 'react-i18next';
import { CLINIC_LOOK } from '../../constants/health.js';
import { useClinics } from '../../hooks/useClinics.js';
import { HealthTile } from '../health/HealthTile.js';

export const ClinicsTile = () => {
  const { t } = useTranslation();
  const { query, clinics } = useClinics();
  const pill = clinics.length > 0 ? { text: t('clinics.count', { count: clinics.length }) } : null;
  return (
    <HealthTile
      {...CLINIC_LOOK}
      title={t('clinics.title')}
      pill={query.data && pill}
      screen="Clinics"
    />
  );
};
