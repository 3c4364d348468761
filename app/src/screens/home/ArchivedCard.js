import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/index.js';

/** It offers nothing to do: a child may be archived after a loss. */
export const ArchivedCard = () => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="leaf" tone="green" title={t('family.kept')} hint={t('family.keptHint')} />
  );
};
