import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/index.js';
import { VACCINE_LOOK } from '../../constants/health.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { DosesCard } from './DosesCard.js';

export const DoneCard = ({ date, doses }) => {
  const { child } = useFamily();
  const format = useFormat();
  return (
    <DosesCard
      testID="done-day"
      title={format.date(date, 'dayWithYear')}
      detail={format.age(child, date)}
      doses={doses}
    />
  );
};

export const DoneList = ({ given }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (given.length > 0) return given.map((day) => <DoneCard key={day.date} {...day} />);
  return (
    <EmptyState
      {...VACCINE_LOOK}
      title={t('vaccines.noneDone')}
      hint={t('vaccines.noneDoneHint')}
      action={{ title: t('vaccines.copy.title'), onPress: () => navigation.navigate('CopyDoses') }}
    />
  );
};
