import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { CardSlice } from './Card.js';

/** A screen's cards, one under another. */
export const ScreenScroll = ({ as: Scroller = ScrollView, style, ...props }) => (
  <Scroller
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, styles.spaced, style]}
    {...props}
  />
);

/** A screen's virtual list of records. `spaced` suits whole cards. */
export const ScreenList = ({ spaced, ...props }) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, spaced && styles.spaced]}
    ListHeaderComponentStyle={[styles.spaced, !spaced && styles.header]}
    {...props}
  />
);

/** A ScreenList that looks like one CardList, with `renderRow(item)` in each place. */
export const ScreenRows = ({ data, renderRow, ...props }) => (
  <ScreenList
    data={data}
    renderItem={({ item, index }) => (
      <CardSlice isFirst={index === 0} isLast={index === data.length - 1}>
        {renderRow(item)}
      </CardSlice>
    )}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  spaced: { gap: SPACE.md },
  header: { marginBottom: SPACE.md },
});
