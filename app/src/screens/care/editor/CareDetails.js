import { DetailsScreen } from '../../../components/index.js';
import { useCareWords } from '../useCareWords.js';
import { OthersEventCard } from './OthersEventCard.js';
import { useCareDeletion } from './useCareDeletion.js';

export const CareDetails = ({ event }) => {
  const { word } = useCareWords();
  const deletion = useCareDeletion(event);

  return (
    <DetailsScreen
      type="careEvent"
      record={event}
      title={word('type', event.type)}
      deletion={deletion}
    >
      <OthersEventCard event={event} />
    </DetailsScreen>
  );
};
