import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../constants/theme.js';
import { useColors } from '../hooks/useColors.js';
import { ScreenHeader } from './ScreenHeader.js';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The gradient, the safe area, the centred column and, given a `title`, the header. */
export const ScreenFrame = ({ children, ...header }) => {
  const { gradient } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <LinearGradient colors={gradient} {...DIAGONAL} style={styles.fill}>
      <View style={[styles.column, { marginTop: top, marginBottom: isAboveTabBar ? 0 : bottom }]}>
        {header.title && <ScreenHeader {...header} />}
        {children}
      </View>
    </LinearGradient>
  );
};

/** A screen's cards, one under another. */
export const ScreenScroll = ({ as: Scroller = ScrollView, style, ...props }) => (
  <Scroller
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, styles.spaced, style]}
    {...props}
  />
);

/** A screen's virtual list of records. `spaced` suits whole cards; leave it off for CardSlices. */
export const ScreenList = ({ spaced, ...props }) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, spaced && styles.spaced]}
    ListHeaderComponentStyle={[styles.spaced, !spaced && styles.header]}
    {...props}
  />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, ...COLUMN },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  spaced: { gap: SPACE.md },
  header: { marginBottom: SPACE.md },
});
