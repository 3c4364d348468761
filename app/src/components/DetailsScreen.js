import { useNavigation } from '@react-navigation/native';
import { DeleteButton } from './DeleteButton.js';
import { HistoryLine } from './HistoryLine.js';
import { ScreenScroll } from './ScreenBody.js';
import { ScreenFrame } from './ScreenFrame.js';

/** A record to read: `children`, its history, and a `deletion` for someone who may delete it. */
export const DetailsScreen = ({ type, record, deletion, children, ...header }) => {
  const navigation = useNavigation();
  return (
    <ScreenFrame {...header}>
      <ScreenScroll>
        {children}
        <HistoryLine {...{ type, record }} />
        {deletion && <DeleteButton {...deletion} onDeleted={() => navigation.goBack()} />}
      </ScreenScroll>
    </ScreenFrame>
  );
};
