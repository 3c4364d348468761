import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';

export const CopyRow = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Row
      icon="book-open-variant"
      tone="green"
      title={t('vaccines.copy.title')}
      detail={t('vaccines.copy.hint')}
      onPress={onPress}
    />
  );
};
