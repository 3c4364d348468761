import { RELATIONS } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/index.js';

export const RelationField = () => {
  const { t } = useTranslation();
  const options = RELATIONS.map((value) => ({ value, title: t(`family.relations.${value}`) }));
  return <ChoiceField name="relation" label={t('family.relation')} options={options} />;
};
