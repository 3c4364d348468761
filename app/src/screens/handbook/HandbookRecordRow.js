import { handbookItemOf } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/index.js';
import { HANDBOOK_LOOK } from '../../constants/handbook.js';
import { useHandbookWords } from './useHandbookWords.js';

/** A record away from its page, among those of other kinds. */
export const HandbookRecordRow = ({ record }) => {
  const navigation = useNavigation();
  const words = useHandbookWords();
  const { childId, itemId } = record;
  return (
    <Row
      {...HANDBOOK_LOOK}
      title={words.label(handbookItemOf(itemId))}
      detail={words.gist(record)}
      onPress={() => navigation.navigate('HandbookEditor', { childId, itemId })}
    />
  );
};
