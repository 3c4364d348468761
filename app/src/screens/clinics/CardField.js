import { useTranslation } from 'react-i18next';
import { PhotosField } from '../../components/index.js';

const ONE = { max: 1 };

export const CardField = (field) => {
  const { t } = useTranslation();
  const label = t(`clinics.cards.${field.name}`);
  return <PhotosField {...field} label={label} purpose="health" limits={ONE} />;
};
