import { StyleSheet } from 'react-native';
import { ScreenFrame, ScreenScroll } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { useFamily } from '../../hooks/useFamily.js';
import { CareDock, TodayCard } from '../care/index.js';
import { DiaryDock, LatestEntriesCard } from '../diary/index.js';
import { ArchivedCard } from './ArchivedCard.js';
import { ChildCard } from './ChildCard.js';
import { NoticesCard } from './NoticesCard.js';
import { PregnancyCard } from './PregnancyCard.js';

const LAYOUTS = {
  born: { cards: { TodayCard, NoticesCard }, Dock: CareDock },
  expected: { cards: { PregnancyCard, NoticesCard, LatestEntriesCard }, Dock: DiaryDock },
  archived: { cards: { ArchivedCard } },
};

export const HomeScreen = () => {
  const { archived, status } = useFamily().child;
  const { cards, Dock } = LAYOUTS[archived ? 'archived' : status];
  return (
    <ScreenFrame>
      <ScreenScroll style={styles.cards}>
        <ChildCard />
        {Object.entries(cards).map(([name, HomeCard]) => (
          <HomeCard key={name} />
        ))}
      </ScreenScroll>
      {Dock && <Dock />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ cards: { paddingTop: SPACE.lg } });
