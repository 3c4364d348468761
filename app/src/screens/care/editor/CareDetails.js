import { useNavigation } from '@react-navigation/native';
import { DeleteButton, HistoryLine, ScreenFrame, ScreenScroll } from '../../../components/index.js';
import { useCareWords } from '../useCareWords.js';
import { OthersEventCard } from './OthersEventCard.js';
import { useCareDeletion } from './useCareDeletion.js';

export const CareDetails = ({ event }) => {
  const navigation = useNavigation();
  const { word } = useCareWords();
  const deletion = useCareDeletion(event);

  return (
    <ScreenFrame title={word('type', event.type)}>
      <ScreenScroll>
        <OthersEventCard event={event} />
        <HistoryLine type="careEvent" record={event} />
        {deletion && <DeleteButton {...deletion} onDeleted={() => navigation.goBack()} />}
      </ScreenScroll>
    </ScreenFrame>
  );
};
