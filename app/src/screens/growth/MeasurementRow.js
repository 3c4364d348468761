import { handbookItemOf, handbookWords } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/index.js';
import { GROWTH_LOOK, HANDBOOK_LOOK } from '../../constants/handbook.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useGrowthWords } from './useGrowthWords.js';

/** Opens the measurement, or the handbook item that holds its figures. */
export const MeasurementRow = ({ measurement }) => {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const format = useFormat();
  const today = useToday();
  const words = useGrowthWords();
  const { id, childId, itemId, date } = measurement;
  const occasion = itemId && handbookWords(handbookItemOf(itemId), 'label', i18n.language);
  const [first, second, third] = words.figures(measurement);
  const lines = [
    format.facts(format.dateSeenFrom(date, today), !itemId && format.age(child, date)),
    format.facts(occasion, third),
  ];

  return (
    <Row
      {...(itemId ? HANDBOOK_LOOK : GROWTH_LOOK)}
      testID="measurement"
      title={format.facts(first, second)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() =>
        itemId
          ? navigation.navigate('HandbookEditor', { childId, itemId })
          : navigation.navigate('MeasurementEditor', { id })
      }
    />
  );
};
