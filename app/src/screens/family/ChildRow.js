import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useFormat } from '../../hooks/useFormat.js';

export const ChildRow = ({ child, ...row }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (
    <Row
      icon="baby-face-outline"
      tone="rose"
      title={child.name}
      detail={child.archived ? t('family.archived') : format.age(child, today)}
      {...row}
    />
  );
};
