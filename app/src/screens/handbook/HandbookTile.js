import { takesPrompts } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { HANDBOOK_LOOK } from '../../constants/handbook.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useHandbook } from '../../hooks/useHandbook.js';
import { HealthTile } from '../health/HealthTile.js';

export const HandbookTile = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const { data: pages } = useHandbook();

  function standing() {
    const { toRecord } = pages.find(({ isCurrent }) => isCurrent);
    if (toRecord > 0 && takesPrompts(child))
      return { text: t('handbook.toRecord', { number: toRecord }) };
    const number = pages.reduce((sum, { recorded }) => sum + recorded, 0);
    return number > 0 ? { text: t('handbook.recorded', { number }) } : null;
  }

  const pill = pages && standing();
  return (
    <HealthTile {...HANDBOOK_LOOK} title={t('handbook.title')} pill={pill} screen="Handbook" />
  );
};
