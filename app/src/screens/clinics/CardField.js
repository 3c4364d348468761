import { useTranslation } from 'react-i18next';
import { PhotosField } from '../../components/index.js';

const ONE = { max: 1 };

export const CardField = ({ name, hint }) => {
  const { t } = useTranslation();
  const label = t(`clinics.cards.${name}`);
  return <PhotosField {...{ name, label, hint }} isOptional purpose="health" limits={ONE} />;
};
