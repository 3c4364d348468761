import { StyleSheet } from 'react-native';
import { ScreenFrame, ScreenScroll } from '../../components/index.js';
import { SPACE } from '../../constants/theme.js';
import { CareDock, TodayCard } from '../care/index.js';
import { ChildCard } from './ChildCard.js';
import { NoticesCard } from './NoticesCard.js';

export const HomeScreen = () => (
  <ScreenFrame>
    <ScreenScroll style={styles.cards}>
      <ChildCard />
      <TodayCard />
      <NoticesCard />
    </ScreenScroll>
    <CareDock />
  </ScreenFrame>
);

const styles = StyleSheet.create({ cards: { paddingTop: SPACE.lg } });
