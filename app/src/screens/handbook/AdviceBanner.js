import { adviceOn } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/index.js';

/** Says so when an item's `values` are a reason to see a doctor. */
export const AdviceBanner = ({ item, values }) => {
  const { t } = useTranslation();
  const advice = adviceOn(item, values);
  if (!advice) return null;
  return (
    <Banner
      tone={advice.isUrgent ? 'red' : 'amber'}
      icon="stethoscope"
      text={t(`handbook.advice.${advice.code}`)}
    />
  );
};
