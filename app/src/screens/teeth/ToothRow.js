import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { TEETH_LOOK } from '../../constants/handbook.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

/** A tooth that came in, or was replaced, on `date`. */
export const ToothRow = ({ tooth: { childId, position, replacedOn }, date }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const format = useFormat();
  const today = useToday();
  const tooth = t(`records.tooth.values.position.${position}`);

  return (
    <Row
      {...TEETH_LOOK}
      title={t(date === replacedOn ? 'teeth.wasReplaced' : 'teeth.cameIn', { tooth })}
      detail={format.facts(format.dateSeenFrom(date, today), format.age(child, date))}
      onPress={() => navigation.navigate('ToothEditor', { childId, position })}
    />
  );
};
