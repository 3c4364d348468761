import { dosesIn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useVaccinations } from '../../hooks/useVaccinations.js';
import { HealthTile } from '../health/HealthTile.js';

export const VaccinationsTile = () => {
  const { t } = useTranslation();
  const { vaccinations } = useVaccinations();

  function mostPressing({ appointments, suggestions, given, looksUncopied }) {
    const found = [
      { name: 'overdue', tone: 'red', groups: appointments.filter(({ isOverdue }) => isOverdue) },
      { name: 'planned', tone: 'blue', groups: appointments },
      {
        name: 'toBook',
        tone: 'amber',
        groups: suggestions.filter(({ isTimeToBook }) => isTimeToBook && !looksUncopied),
      },
      { name: 'done', tone: 'blue', groups: given },
    ].find(({ groups }) => groups.length > 0);
    if (!found) return null;
    const count = dosesIn(found.groups).length;
    return { tone: found.tone, text: t(`vaccines.counts.${found.name}`, { count }) };
  }

  return (
    <HealthTile
      {...VACCINE_LOOK}
      title={t('vaccines.title')}
      pill={vaccinations && mostPressing(vaccinations)}
      screen="Vaccinations"
    />
  );
};
